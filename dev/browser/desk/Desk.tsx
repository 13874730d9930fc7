import { useSyncExternalStore, type ComponentType } from 'react';
import { useWindowDimensions } from 'react-native';
import type { AppProps } from '@/app/App';
import { linking } from '../linking';
import { urlOf } from '../phones';
import type { Screen } from '../screen';
import './desk.css';
import { Panel } from './Panel';

const WIDE = 800;

/** The page around the app: on a wide window a phone's frame and the panel, on a narrow one nothing. */
export function Desk({ screen, App }: { screen: Screen; App: ComponentType<AppProps> }) {
  const showing = useSyncExternalStore(screen.subscribe, screen.showing);
  const wide = useWindowDimensions().width >= WIDE;
  return (
    <div className={wide ? 'desk wide' : 'desk'}>
      <div className="phone" data-state={showing.kind}>
        {showing.kind === 'on' && showing.appOpen && (
          <App device={showing.controls.device} navigationRef={showing.controls.navigation} linking={linking} />
        )}
        {showing.kind === 'inUse' && (
          <main className="message" lang="en">
            <h1>Phone {showing.phone.toUpperCase()} is open in another tab</h1>
            <p>Close that tab and it opens here. Or use another phone, which has its own records.</p>
            <a href={urlOf(showing.free)}>Open phone {showing.free.toUpperCase()}</a>
          </main>
        )}
        {showing.kind === 'failed' && (
          <main className="message" lang="en">
            <h1>This phone could not start</h1>
            <p>{showing.reason}</p>
          </main>
        )}
      </div>
      {wide && showing.kind === 'on' && <Panel controls={showing.controls} />}
    </div>
  );
}
