import { RecordMenu } from '@/components/records/RecordMenu';
import { AppText, Button, Card, LineRow, Notice, Page, RecordPage, SectionTitle, Tag } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { quantityPhrase } from '@/rules/farm';
import { totalsByCurrency } from '@/rules/money';
import { useHarvestQuery } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function Harvest({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t, say } = useWords();
  const go = useGo();
  const sell = () => go.to({ screen: 'SaleForm', params: { harvestId: id } });
  return (
    <RecordPage title={t('farm.harvests')} query={useHarvestQuery(id)}>
      {({ crop, date, quantity, unit, inStore, oversold, lots }) => {
        const harvested = { quantity: quantityPhrase({ quantity, unit }) };
        const takings = totalsByCurrency(lots.flatMap(({ money }) => money ?? []));
        return (
          <Page
            title={crop || t('farm.harvests')}
            subtitle={say([t('farm.of_harvest'), { day: date }])}
            hero={{
              label: t('farm.inStore'),
              figure: say(quantityPhrase({ quantity: inStore, unit })),
              tags: <Tag tone="band" label={t('farm.harvestedOf', harvested)} />,
            }}
            actions={<RecordMenu record={{ table: 'harvests', id }} edit={{ screen: 'HarvestForm', params: { id } }} />}
            footer={inStore !== '0' && <Button icon="cash-outline" label={t('farm.sell')} onPress={sell} />}
          >
            {oversold && <Notice tone="warn" text={t('farm.review_oversold', harvested)} />}
            <SectionTitle title={t('farm.list_sales')} aside={say(takings)} />
            {lots.length > 0 ? (
              <Card rows>
                {lots.map((line) => (
                  <LineRow key={line.id} line={line} />
                ))}
              </Card>
            ) : (
              <AppText color="soft">{t('farm.noSalesHint')}</AppText>
            )}
          </Page>
        );
      }}
    </RecordPage>
  );
}
