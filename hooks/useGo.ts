import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Link } from '@/types/routes';

/** A missing parameter would come back from a URL as the text "undefined". */
const given = (params?: object) =>
  params && Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined));

export function useGo() {
  const navigation = useNavigation();
  return useMemo(() => {
    const open = (how: 'push' | 'replace', { screen, params }: Link) =>
      navigation.dispatch(StackActions[screen === 'Tabs' ? 'popTo' : how](screen, given(params)));
    // A screen loses focus at the first tap, so the second tap of a double tap goes nowhere.
    return {
      to: (link: Link) => void (navigation.isFocused() && open('push', link)),
      replace: (link: Link) => void (navigation.isFocused() && open('replace', link)),
      back: () => void (navigation.isFocused() && navigation.goBack()),
    };
  }, [navigation]);
}
