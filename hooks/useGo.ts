import { StackActions, useNavigation } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { ReportContext } from '@/context/OutcomeContext';
import type { Link } from '@/types/routes';

/** A missing parameter would come back from a URL as the text "undefined". */
const given = (params?: object) =>
  params && Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined));

export function useGo() {
  const navigation = useNavigation();
  const report = useContext(ReportContext);
  return useMemo(() => {
    function open(how: 'push' | 'replace', { screen, params }: Link) {
      // On the next screen, the last record's Undo would be taken for that screen's own.
      if (how === 'push' && screen !== 'Tabs') report?.(null);
      navigation.dispatch(StackActions[screen === 'Tabs' ? 'popTo' : how](screen, given(params)));
    }
    // A screen loses focus at the first tap, so the second tap of a double tap goes nowhere.
    return {
      to: (link: Link) => void (navigation.isFocused() && open('push', link)),
      replace: (link: Link) => void (navigation.isFocused() && open('replace', link)),
      back: () => void (navigation.isFocused() && navigation.goBack()),
    };
  }, [navigation, report]);
}
