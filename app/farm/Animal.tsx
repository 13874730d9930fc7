import { MilkChart } from '@/components/farm/MilkChart';
import { RecordMenu } from '@/components/records/RecordMenu';
import { Amount, Button, Card, EntryRow, Page, RecordPage, SectionTitle, SwitchRow } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import type { Animal as AnimalRow } from '@/services/farm/animals';
import { useAnimalQuery, useSaveAnimalMutation } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function Animal({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t, say } = useWords();
  const go = useGo();
  const sell = () => go.to({ screen: 'AnimalForm', params: { id, status: 'sold' } });
  return (
    <RecordPage title={t('farm.livestock')} query={useAnimalQuery(id)}>
      {({ animal, line }) => (
        <Page
          title={animal.tag}
          subtitle={say(line.detail)}
          actions={<RecordMenu record={{ table: 'livestock', id }} edit={{ screen: 'AnimalForm', params: { id } }} />}
          footer={animal.status === 'active' && <Button icon="cash-outline" label={t('farm.sell')} onPress={sell} />}
        >
          <Details animal={animal} />
        </Page>
      )}
    </RecordPage>
  );
}

function Details({ animal }: { animal: AnimalRow }) {
  const { id, species, status, inMilk, bornOn, soldOn, saleAmount, currency } = animal;
  const { t, day } = useWords();
  const act = useAct();
  const [save] = useSaveAnimalMutation();
  return (
    <>
      <Card rows>
        <EntryRow icon="calendar" title={t('farm.bornOn')} detail={bornOn ? day(bornOn) : t('farm.unknown')} />
        {soldOn ? (
          <EntryRow
            icon="cash"
            title={t('farm.sold')}
            detail={day(soldOn)}
            end={saleAmount ? <Amount amount={saleAmount} currency={currency} sign="+" /> : null}
          />
        ) : null}
        {status === 'active' && species !== 'hen' && (
          <SwitchRow
            icon="water"
            title={t('farm.inMilk')}
            value={inMilk}
            onChange={(value) => act(save({ ...animal, inMilk: value }))}
          />
        )}
      </Card>
      {species !== 'hen' && (
        <>
          <SectionTitle title={t('farm.milkLog')} />
          <MilkChart animalId={id} firstMonth={soldOn ? monthOf(soldOn) : undefined} />
        </>
      )}
    </>
  );
}
