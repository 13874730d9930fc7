import { useState } from 'react';

import { DayStepper, useSheetDay } from '@/components/farm/DayStepper';
import { MilkCards } from '@/components/farm/MilkCards';
import { SESSION_ICONS } from '@/components/farm/MilkCell';
import { MilkWeek } from '@/components/farm/MilkWeek';
import { Chip, EmptyList, Loaded, MenuButton, Page, PickSheet, Row, Tag, type MenuAction } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useKeyboardUp } from '@/hooks/useKeyboardUp';
import { useListActions } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { formatNumber } from '@/rules/money';
import { MILK_SESSIONS } from '@/schema';
import { useMilkSheetQuery } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function MilkSheet({ route }: ScreenProps<{ date?: string } | undefined>) {
  const { t } = useWords();
  const go = useGo();
  const [date, setDate] = useSheetDay(route.params?.date);
  // Someone looking through other days does not want the keyboard.
  const [browsing, setBrowsing] = useState(!!route.params?.date);
  const typing = useKeyboardUp();
  const query = useMilkSheetQuery(date);
  const [added, setAdded] = useState<string[]>([]);
  const [picking, setPicking] = useState(false);
  const { animals = [], others = [] } = query.data ?? {};
  const listed = [...animals, ...others.filter(({ id }) => added.includes(id))].sort((a, b) => a.place - b.place);
  const unlisted = others.filter(({ id }) => !added.includes(id)).map(({ id, tag }) => ({ value: id, label: tag }));
  const addOther: MenuAction = {
    icon: 'mdi:cow',
    label: t('farm.anotherAnimalsMilk'),
    onPress: () => setPicking(true),
  };
  const addAnimal = { label: t('farm.addAnimal'), onPress: () => go.to({ screen: 'AnimalForm' }) };
  const reports: MenuAction[] = [
    {
      icon: 'stats-chart',
      label: t('farm.milkMonth'),
      onPress: () => go.to({ screen: 'MilkMonth', params: { month: monthOf(date) } }),
    },
    { icon: 'receipt', label: t('farm.milkBills'), onPress: () => go.to({ screen: 'MilkBills' }) },
  ];
  const figure = (name: 'am' | 'pm' | 'total') => (query.data ? formatNumber(query.data[name]) : '–');
  const tags = MILK_SESSIONS.map((session) => (
    <Tag key={session} tone="band" icon={SESSION_ICONS[session]} label={`${t(`farm.${session}`)} ${figure(session)}`} />
  ));

  return (
    <Page
      title={t('farm.milkLog')}
      subtitle={typing ? t('farm.litresShort', { litres: figure('total') }) : undefined}
      hero={typing ? undefined : { label: t('farm.litres'), figure: figure('total'), tags }}
      actions={
        <MenuButton
          actions={[
            { icon: 'add', ...addAnimal },
            unlisted.length > 0 && addOther,
            ...reports,
            ...useListActions({ table: 'milkLogs' }),
          ]}
        />
      }
    >
      <DayStepper
        value={date}
        onChange={(day) => {
          setBrowsing(true);
          setDate(day);
        }}
      />
      <Loaded query={query}>
        {(sheet) =>
          listed.length > 0 ? (
            <MilkCards key={sheet.date} date={sheet.date} animals={listed} ready={!browsing} />
          ) : (
            <EmptyList icon="mdi:cow" title={t('farm.noneInMilk')} hint={t('farm.noneInMilkHint')} action={addAnimal} />
          )
        }
      </Loaded>
      <MilkWeek to={date} />
      <Row wrap>
        {reports.map((report) => (
          <Chip key={report.label} {...report} />
        ))}
      </Row>
      {picking && (
        <PickSheet
          title={addOther.label}
          options={unlisted}
          onPick={(id) => setAdded([...added, id])}
          onClose={() => setPicking(false)}
        />
      )}
    </Page>
  );
}
