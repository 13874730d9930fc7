import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useBook } from '@/context/BookContext';
import { useReport } from '@/context/OutcomeContext';
import { keepNotifications, notificationLinks } from '@/services/planner/notifications';
import { useNotificationsBlockedQuery } from '@/store/home';
import { faultOf } from '@/utils/refusal';

/** Keeps the phone's notifications in step with the book, and opens what a tapped one is about. */
export function useNotifications() {
  const { book } = useBook();
  const navigation = useNavigation();
  const report = useReport();
  const { refetch: recheckPermission } = useNotificationsBlockedQuery();

  useEffect(() => keepNotifications(book, recheckPermission).stop, [book, recheckPermission]);

  useEffect(
    () =>
      book.device.notifier.onTap(async (id) => {
        try {
          for (const { screen, params } of await notificationLinks(book, id))
            navigation.dispatch(StackActions[screen === 'Tabs' ? 'popTo' : 'push'](screen, params));
        } catch (error) {
          report({ message: faultOf(error), failed: true });
        }
      }),
    [book, navigation, report],
  );
}
