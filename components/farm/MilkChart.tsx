import { useState } from 'react';

import { PeriodStepper } from '@/components/money/PeriodControls';
import { BarChart, Card, EmptyList, FigureStrip, Loaded, SectionTitle } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { divide } from '@/rules/decimal';
import { litresPhrase } from '@/rules/milk';
import { useMilkMonthQuery } from '@/store/farm';
import type { Month } from '@/types/calendar';
import type { Decimal } from '@/types/money';

import { DairyMonth } from './DairyMonth';

/** The milk of one animal, or of the herd, a month at a time. */
export function MilkChart({ animalId, firstMonth }: { animalId?: string; firstMonth?: Month }) {
  const { t, say, dayAndMonth } = useWords();
  const go = useGo();
  const today = useToday();
  const [month, setMonth] = useState(firstMonth ?? monthOf(today));
  const query = useMilkMonthQuery({ month, animalId });
  const enterMilk = { label: t('farm.writeMilk'), onPress: () => go.to({ screen: 'MilkSheet' }) };
  const inLitres = (litres: Decimal) => say(litresPhrase(litres));
  const bar = (label: string, litres: Decimal) => ({ label, value: Number(litres), text: inLitres(litres) });

  return (
    <>
      <PeriodStepper value={month} onChange={setMonth} />
      {!animalId && <DairyMonth month={month} litres={query.currentData?.total} />}
      <Loaded query={query}>
        {({ total, days, animals }) =>
          days.length === 0 ? (
            <EmptyList
              icon="water"
              title={t('farm.noMilkInMonth')}
              action={!animalId && month === monthOf(today) ? enterMilk : undefined}
            />
          ) : (
            <>
              <Card>
                <FigureStrip
                  figures={[
                    { label: t('common.total'), value: inLitres(total) },
                    { label: t('farm.dailyAverage'), value: inLitres(divide(total, days.length, 1)) },
                  ]}
                />
              </Card>
              {animals.length > 1 && (
                <Card>
                  <SectionTitle title={t('farm.byAnimal')} />
                  <BarChart bars={animals.map(({ tag, litres }) => bar(tag, litres))} />
                </Card>
              )}
              <Card>
                <SectionTitle title={t('farm.byDay')} />
                <BarChart bars={days.map(({ date, litres }) => bar(dayAndMonth(date), litres)).reverse()} />
              </Card>
            </>
          )
        }
      </Loaded>
    </>
  );
}
