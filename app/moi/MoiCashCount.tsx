import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormField, FormScreen } from '@/components/form';
import { CashDifference } from '@/components/moi/CashDifference';
import { Amount, AppText, Card, Field, FigureStrip, RecordPage } from '@/components/ui';
import { denominationsOf } from '@/constants/moi';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { expectedIn, worthOf } from '@/rules/cashTally';
import { typed } from '@/rules/typed';
import type { NamedCashBox } from '@/services/moi/cashTally';
import { useMoiCashTallyQuery, useSaveNoteCountsMutation } from '@/store/moi';
import type { ScreenProps } from '@/types/routes';
import { aboutNoRecord } from '@/utils/aboutNoRecord';

const COUNT = typed.optional(typed.whole(0, 100_000));

const fieldOf = (denomination: string) => `of${denomination}`;

/** Counts the box with this id, or else the first. */
export function MoiCashCount({ route }: ScreenProps<{ eventId: string; boxId?: string }>) {
  const { eventId, boxId } = route.params;
  const query = useMoiCashTallyQuery(eventId);
  const box = query.data && (query.data.find(({ id }) => !boxId || id === boxId) ?? null);
  return (
    <RecordPage title={useWords().t('moi.countNotes')} query={{ ...query, data: box }}>
      {(found) => <Form eventId={eventId} box={found} />}
    </RecordPage>
  );
}

function Form({ eventId, box }: { eventId: string; box: NamedCashBox }) {
  const { t, say } = useWords();
  const large = useLargeText();
  const [save] = useSaveNoteCountsMutation();
  const { currency, counter = null } = box;
  const denominations = denominationsOf(currency);
  const perField = <Value,>(valueOf: (denomination: string) => Value) =>
    Object.fromEntries(denominations.map((each) => [fieldOf(each), valueOf(each)]));

  return (
    <FormScreen
      title={t('moi.countNotes')}
      subtitle={say(box.title)}
      initial={perField((each) => String(box.notes.find(({ denomination }) => denomination === each)?.count ?? ''))}
      rules={() => z.object(perField(() => COUNT))}
      onSave={(typedCounts) => {
        const counts = Object.fromEntries(denominations.map((each) => [each, typedCounts[fieldOf(each)] ?? null]));
        return save({ eventId, counter, currency, counts }).unwrap().then(aboutNoRecord);
      }}
    >
      {({ values }) => {
        const notes = denominations.map((denomination) => ({
          denomination,
          count: COUNT.safeParse(values[fieldOf(denomination)]).data ?? 0,
        }));
        return (
          <>
            <Card>
              <FigureStrip
                figures={[
                  { label: t('moi.cashExpected'), value: say({ amount: expectedIn(box), currency }) },
                  { label: t('moi.cashCounted'), value: say({ amount: worthOf(notes), currency }) },
                ]}
              />
            </Card>
            {notes.map((note) => {
              const face = say({ amount: note.denomination, currency });
              return (
                <FormField key={face} name={fieldOf(note.denomination)} label={large ? `${face} ×` : undefined}>
                  {({ value, set, invalid }) => (
                    <Field
                      label={t('moi.howMany', { note: face })}
                      inputMode="numeric"
                      placeholder="0"
                      value={value}
                      invalid={invalid}
                      onChangeText={set}
                      before={!large && <AppText strong style={styles.face}>{`${face} ×`}</AppText>}
                      after={
                        !large && note.count > 0 && <Amount amount={worthOf([note])} currency={currency} color="soft" />
                      }
                    />
                  )}
                </FormField>
              );
            })}
            <CashDifference box={{ ...box, notes: notes.filter(({ count }) => count > 0) }} />
          </>
        );
      }}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ face: { minWidth: 60, flexShrink: 0, textAlign: 'right' } });
