import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import { useMilkSheetQuery } from '@/store/farm';

import { LeadCard } from './LeadCard';

export function MilkTodayCard() {
  const { t } = useWords();
  const { data: sheet } = useMilkSheetQuery(useToday());
  const cells = sheet?.animals.flatMap(({ inMilk, litres }) => (inMilk ? [litres.am, litres.pm] : [])) ?? [];
  const count = cells.filter((litres) => litres === null).length;
  const state = cells.length === 0 ? 'noneInMilk' : count > 0 ? 'toEnter' : 'allEntered';
  return (
    <LeadCard
      icon="mdi:cow"
      title={t('farm.milkToday')}
      figures={[sheet ? formatNumber(sheet.total) : '–']}
      unit={t('farm.litres').toLowerCase()}
      detail={sheet ? t(`farm.${state}`, { count }) : ' '}
      action={t('farm.writeMilk')}
      link={{ screen: 'MilkSheet' }}
    />
  );
}
