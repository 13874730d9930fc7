import { Tag } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useKeyboardUp } from '@/hooks/useKeyboardUp';
import { useWords } from '@/hooks/useWords';
import { formatMoney, homeFirst } from '@/rules/money';
import type { MoiDirection } from '@/schema';
import type { MoiEventSummary } from '@/services/moi/events';

/** An event's title, total and count. While the keyboard is up, they fold into two lines. */
export function useEventHeader(event: MoiEventSummary, direction: MoiDirection, label: string) {
  const { t, say } = useWords();
  const { currency } = useSettings();
  const { count, money, gold } = event.tally[direction];
  const [main = { amount: '0', currency }, ...others] = homeFirst(money, currency);
  const title = say(event.title);
  const gifts = t('moi.count', { count });
  if (useKeyboardUp()) return { title, subtitle: say([main, gifts]) };

  const tags = (
    <>
      <Tag tone="band" icon="people" label={gifts} />
      {others.map((other) => (
        <Tag key={other.currency} tone="band" label={formatMoney(other)} />
      ))}
      {gold !== '0' && <Tag tone="band" icon="mdi:gold" label={t('moi.grams', { grams: gold })} />}
    </>
  );
  return {
    title,
    subtitle: say([event.detail, { day: event.date }]),
    hero: { label, figure: formatMoney(main), tags },
  };
}
