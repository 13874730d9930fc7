import { skipToken } from '@reduxjs/toolkit/query/react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { z } from 'zod';

import { AccountInput, FormProvider, SaveBar, useForm } from '@/components/form';
import { GiftInputs, giftRules, giftValues } from '@/components/moi/GiftInputs';
import { GuestInput, guestRules, KEEPS_FOCUS, NO_GUEST } from '@/components/moi/GuestInput';
import { LastEntry, type SavedEntry } from '@/components/moi/LastEntry';
import { PickedGuest } from '@/components/moi/PickedGuest';
import { UpiChip } from '@/components/moi/UpiChip';
import { useEventHeader } from '@/components/moi/useEventHeader';
import { WithEvent } from '@/components/moi/WithEvent';
import { Column, Page, RoundButton, Row } from '@/components/ui';
import { useReport } from '@/context/OutcomeContext';
import { useSettings } from '@/context/SettingsContext';
import { useAskToLeave } from '@/hooks/useAskToLeave';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { giftPhrase } from '@/rules/moi';
import { splitInitial } from '@/rules/names';
import type { MoiEventSummary } from '@/services/moi/events';
import { useMoiGuestQuery, useSaveMoiEntryMutation } from '@/store/moi';
import type { Navigation, ScreenProps } from '@/types/routes';

export function MoiCounter({ route }: ScreenProps<{ eventId: string }>) {
  return <WithEvent id={route.params.eventId}>{(event) => <Counter event={event} />}</WithEvent>;
}

function Counter({ event }: { event: MoiEventSummary }) {
  const { t } = useWords();
  const navigation = useNavigation<Navigation>();
  const askToLeave = useAskToLeave();
  const report = useReport();
  const large = useLargeText();
  const nameBox = useRef<TextInput>(null);
  const amountBox = useRef<TextInput>(null);
  const [last, setLast] = useState<SavedEntry>();
  const [save] = useSaveMoiEntryMutation();

  const blank = { ...NO_GUEST, ...giftValues(useSettings().currency) };
  const form = useForm({
    initial: blank,
    rules: (values) => z.object({ ...guestRules(values), ...giftRules(values) }),
    async onSubmit({ name, village, kinName, ...gift }, { personId }): Promise<void> {
      const person = personId || { ...splitInitial(name), village, kinName };
      const { value: id, undo } = await save({ ...gift, person, event: event.id, direction: 'received' }).unwrap();
      // An earlier screen's Undo must not stand beside this one.
      report(null);
      setLast({ id, what: [name, giftPhrase(gift), gift.byUpi ? t('moi.upi') : null], undo });
      form.formik.resetForm({ values: blank });
      nameBox.current?.focus();
    },
  });

  const { personId, byUpi } = form.formik.values;
  const { currentData: guest } = useMoiGuestQuery(personId ? { eventId: event.id, personId } : skipToken);
  const repeated = !!guest?.gaveHere.length;

  usePreventRemove(form.formik.dirty, async ({ data }) => {
    if (await askToLeave()) navigation.dispatch(data.action);
  });

  const lastEntry = last && <LastEntry entry={last} onUndone={() => setLast(undefined)} />;
  return (
    <Page
      {...useEventHeader(event, 'received', t('moi.soFar'))}
      actions={
        <RoundButton
          icon="list"
          label={t('moi.openList')}
          onPress={() => navigation.popTo('MoiEvent', { id: event.id })}
        />
      }
      footer={
        <FormProvider form={form}>
          {!large && lastEntry}
          <Row style={styles.buttons}>
            {!large && <UpiChip />}
            <Column fill>
              <SaveBar form={form} label={t(repeated ? 'moi.saveSecond' : 'moi.saveAndNext')} />
            </Column>
          </Row>
        </FormProvider>
      }
    >
      <FormProvider form={form}>
        {large && lastEntry}
        <GuestInput ref={nameBox} eventId={event.id} onDone={() => amountBox.current?.focus()} />
        {guest && <PickedGuest guest={guest} />}
        <GiftInputs ref={amountBox} enterKeyHint="done" {...KEEPS_FOCUS} onSubmitEditing={form.submit} />
        {large && <UpiChip />}
        {byUpi && <AccountInput />}
      </FormProvider>
    </Page>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'flex-end' } });
