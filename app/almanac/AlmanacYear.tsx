import { useDeferredValue, useState } from 'react';

import { YearDays, YearFestivals } from '@/components/almanac/YearTables';
import { NotificationNotice } from '@/components/planner/NotificationNotice';
import { DateStepper, LoadingRows, Notice, Page, Segments } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { usePlace } from '@/hooks/usePlace';
import { useShownDay } from '@/hooks/useShownDay';
import { useWords } from '@/hooks/useWords';
import { CHENNAI } from '@/rules/almanac';
import { addMonths } from '@/rules/dates';
import type { ScreenProps } from '@/types/routes';

const SECTIONS = ['days', 'festivals'] as const;

/** The back page of a wall calendar. */
export function AlmanacYear({ route }: ScreenProps<{ date?: string } | undefined>) {
  const { t } = useWords();
  const place = usePlace() ?? CHENNAI;
  const follows = useSettings().followedFasts.length > 0;
  const { date, refused, pick } = useShownDay(route.params?.date);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('days');
  const year = date.slice(0, 4);
  // The header is drawn before the year is worked out.
  const settled = useDeferredValue(year, '');
  const Tables = section === 'days' ? YearDays : YearFestivals;

  return (
    <Page
      title={t('almanac.wholeYear')}
      band={<DateStepper onBand label={year} onStep={(years) => pick(addMonths(date, 12 * years))} />}
    >
      {refused && <Notice tone="danger" text={t('errors.dateRange')} />}
      <Segments
        options={SECTIONS.map((value) => ({ value, label: t(`almanac.section_${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {follows && <NotificationNotice />}
      {settled === year ? <Tables year={year} place={place} /> : <LoadingRows />}
    </Page>
  );
}
