import { useMoiBalances } from '@/components/moi/useMoiBalances';
import { Loaded, Row } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { countOf } from '@/rules/moi';
import { formatMoney, homeFirst, totalsByCurrency } from '@/rules/money';
import { useBalancesQuery } from '@/store/feeds';
import { useMoiTallyQuery } from '@/store/moi';
import type { BalanceLine } from '@/types/feeds';

import { BalanceCard } from './BalanceCard';

function Owed({ lines, side }: { lines: BalanceLine[]; side: BalanceLine['side'] }) {
  const { t } = useWords();
  const totals = totalsByCurrency(lines.filter((line) => line.side === side).map((line) => line.money));
  return homeFirst(totals, useSettings().currency).map((money) => (
    <BalanceCard
      key={money.currency}
      testID={`person-${side}`}
      icon="mdi:hand-coin"
      label={t('people.outstanding')}
      figure={formatMoney(money)}
      color={side === 'receivable' ? 'action' : 'danger'}
      meaning={t(`people.${side}`)}
    />
  ));
}

/** What is owed each way and, beside it but never added to it, the moi balance. */
export function PersonBalances({ personId }: { personId: string }) {
  const moiBalances = useMoiBalances();
  const moi = useMoiTallyQuery(personId);
  return (
    <Loaded query={useBalancesQuery({ personId })}>
      {(lines) => (
        <Loaded query={moi}>
          {(tally) =>
            lines.length + countOf(tally) > 0 && (
              <Row wrap>
                <Owed lines={lines} side="receivable" />
                <Owed lines={lines} side="payable" />
                {moiBalances(tally).map((balance) => (
                  <BalanceCard key={balance.figure} testID="moi-balance" {...balance} />
                ))}
              </Row>
            )
          }
        </Loaded>
      )}
    </Loaded>
  );
}
