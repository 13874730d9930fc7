import { ListButtons } from '@/components/records/ListButtons';
import { EmptyList, EntryRow, ListPage, Row, Tag } from '@/components/ui';
import { SettleBar } from '@/components/wages/SettleBar';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { signOf } from '@/rules/decimal';
import { usualWage } from '@/rules/wages';
import { useWorkersQuery } from '@/store/wages';

const TONES = { unpaid: 'warn', advance: 'info' } as const;

export function Workers() {
  const { t, say } = useWords();
  const go = useGo();
  const add = { label: t('wages.addWorker'), onPress: () => go.to({ screen: 'WorkerForm' }) };
  const query = useWorkersQuery();
  return (
    <ListPage
      title={t('wages.workers')}
      actions={<ListButtons table="workers" add={add} />}
      footer={query.data?.length ? <SettleBar /> : null}
      query={query}
      heading={({ terms }) => (terms.retired ? t('wages.retired') : '')}
      row={({ id, name, person, terms, balances }) => (
        <EntryRow
          initialOf={person?.name}
          title={say(name)}
          detail={say([t('wages.wageOf', { wage: usualWage(terms) }), person?.village])}
          onPress={() => go.to({ screen: 'Worker', params: { id } })}
        >
          <Row wrap gap="xs">
            {balances.flatMap(({ currency, ...balance }) =>
              (['unpaid', 'advance'] as const)
                .filter((kind) => signOf(balance[kind]) > 0)
                .map((kind) => (
                  <Tag
                    key={kind + currency}
                    tone={TONES[kind]}
                    label={t(`wages.${kind}Of`, { money: { amount: balance[kind], currency } })}
                  />
                )),
            )}
          </Row>
        </EntryRow>
      )}
      empty={<EmptyList icon="people" title={t('wages.noWorkers')} hint={t('wages.noWorkersHint')} action={add} />}
    />
  );
}
