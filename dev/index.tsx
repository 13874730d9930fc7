import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { Desk } from './browser/desk/Desk';
import { switchOn } from './browser/switchOn';

const screen = switchOn();

registerRootComponent(() => <Desk screen={screen} App={App} />);
