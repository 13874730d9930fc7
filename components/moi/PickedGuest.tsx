import { useContext, useRef } from 'react';
import { View } from 'react-native';

import { Card, Column, Notice, RevealContext } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { Guest } from '@/services/moi/guests';

import { GuestRow } from './GuestRow';

/** The guest at the counter. It scrolls to the top, so that the amounts under it clear the keyboard. */
export function PickedGuest({ guest }: { guest: Guest }) {
  const { t } = useWords();
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  return (
    <View ref={view} testID="guest" onLayout={() => view.current && reveal(view.current)}>
      <Column>
        <Card rows>
          <GuestRow guest={guest} />
        </Card>
        {guest.gaveHere.length > 0 && <Notice tone="warn" text={t('moi.secondEntry')} />}
      </Column>
    </View>
  );
}
