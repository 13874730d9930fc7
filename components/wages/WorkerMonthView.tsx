import { Amount, AppText, Card, EntryRow, FigureStrip, LineRow, SectionTitle } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import { unitsPhrase } from '@/rules/wages';
import type { WorkerMonth } from '@/services/wages/balances';

import { useFigures } from './useFigures';

export function WorkerMonthView({ month: { days, units, earned, moneyGiven } }: { month: WorkerMonth }) {
  const { t, say, nearDay } = useWords();
  const go = useGo();
  const today = useToday();
  const figuresOf = useFigures();
  return (
    <>
      {days.length === 0 ? (
        <AppText centered color="soft">
          {t('wages.noWorkInMonth')}
        </AppText>
      ) : (
        <>
          <Card>
            <FigureStrip
              figures={[
                { label: t('wages.daysWorked'), value: formatNumber(units) },
                { label: t('wages.wage'), value: say(figuresOf(earned)) },
              ]}
            />
          </Card>
          <Card rows>
            {days.toReversed().map(({ id, date, units: worked, crop, paid, amount, currency }) => (
              <EntryRow
                key={id}
                icon={paid ? 'mdi:check-bold' : 'mdi:shovel'}
                tone={paid ? 'good' : 'warn'}
                title={nearDay(date, today)}
                detail={say([unitsPhrase(worked), t(paid ? 'wages.paid' : 'wages.notPaid'), crop])}
                end={<Amount amount={amount} currency={currency} />}
                onPress={() => go.to({ screen: 'WageSheet', params: { date } })}
              />
            ))}
          </Card>
        </>
      )}
      {moneyGiven.length > 0 && (
        <>
          <SectionTitle title={t('wages.moneyGiven')} />
          <Card rows>
            {moneyGiven.map((line) => (
              <LineRow key={line.id} line={line} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
