import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Component, useContext, type ReactNode } from 'react';

import { Failed, Page } from '@/components/ui';
import { OutcomeContext } from '@/context/OutcomeContext';
import { useWords } from '@/hooks/useWords';

function Crashed({ onRetry }: { onRetry(): void }) {
  return (
    <Page title={useWords().t('common.appName')} back={useNavigation().canGoBack() ? undefined : false}>
      <Failed error={null} onRetry={onRetry} />
    </Page>
  );
}

class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}

/** Wraps every screen: a crash stays inside it, and only the screen in front shows the last action's outcome. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const outcome = useContext(OutcomeContext);
  return (
    <OutcomeContext value={useIsFocused() ? outcome : null}>
      <CrashGuard>{children}</CrashGuard>
    </OutcomeContext>
  );
}
