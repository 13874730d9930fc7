import { CashDifference } from '@/components/moi/CashDifference';
import { WithEvent } from '@/components/moi/WithEvent';
import { Button, Column, EmptyList, Loaded, MenuButton, Page, SectionTitle, Working } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import { expectedIn, tallyWorking } from '@/rules/cashTally';
import type { NamedCashBox } from '@/services/moi/cashTally';
import { useMoiCashTallyQuery } from '@/store/moi';
import type { ScreenProps } from '@/types/routes';

function Box({ eventId, box }: { eventId: string; box: NamedCashBox }) {
  const { t, say } = useWords();
  const go = useGo();
  const { id: boxId, counter, notes } = box;
  return (
    <Column testID="cash-box">
      <SectionTitle title={say(box.title)} />
      <Working lines={tallyWorking(box)} />
      <CashDifference box={box} />
      {counter !== undefined && (
        <Button
          kind={notes.length > 0 ? 'outline' : 'mint'}
          icon="cash"
          label={t(notes.length > 0 ? 'moi.countAgain' : 'moi.countNotes')}
          onPress={() => go.to({ screen: 'MoiCashCount', params: { eventId, boxId } })}
        />
      )}
    </Column>
  );
}

export function MoiCashTally({ route }: ScreenProps<{ eventId: string }>) {
  const { eventId } = route.params;
  const { t, say } = useWords();
  const query = useMoiCashTallyQuery(eventId);
  const printActions = usePrintActions({ kind: 'moiBook', eventId });
  const all = query.data?.findLast((box, _, [first]) => box.currency === first!.currency);
  return (
    <WithEvent id={eventId}>
      {(event) => (
        <Page
          title={t('moi.tally')}
          subtitle={say(event.title)}
          hero={
            all && { label: t('moi.cashExpected'), figure: say({ amount: expectedIn(all), currency: all.currency }) }
          }
          actions={all && <MenuButton actions={printActions} />}
        >
          <Loaded query={query}>
            {(boxes) =>
              boxes.length > 0 ? (
                boxes.map((box) => <Box key={box.id} eventId={eventId} box={box} />)
              ) : (
                <EmptyList icon="cash" title={t('moi.empty')} hint={t('moi.noTallyHint')} />
              )
            }
          </Loaded>
        </Page>
      )}
    </WithEvent>
  );
}
