import { useState } from 'react';

import { DayStepper, useSheetDay } from '@/components/farm/DayStepper';
import { Button, EmptyList, ListPage, MenuButton, RoundButton } from '@/components/ui';
import { DayCrop } from '@/components/wages/DayCrop';
import { SettleBar } from '@/components/wages/SettleBar';
import { useFigures } from '@/components/wages/useFigures';
import { WageCard } from '@/components/wages/WageCard';
import { WorkDaySheet } from '@/components/wages/WorkDaySheet';
import { useDevice } from '@/context/DeviceContext';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useListActions } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import { addDays } from '@/rules/dates';
import type { WageRow } from '@/services/wages/sheet';
import {
  useRepeatLastDayMutation,
  useRetagDaysMutation,
  useSetWorkDayMutation,
  useWageSheetQuery,
} from '@/store/wages';
import type { ScreenProps } from '@/types/routes';

export function WageSheet({ route }: ScreenProps<{ date?: string } | undefined>) {
  const { t, say, dayAndMonth } = useWords();
  const go = useGo();
  const act = useAct();
  const today = useToday();
  const figuresOf = useFigures();
  const [date, setDate] = useSheetDay(route.params?.date);
  const { clock } = useDevice();
  const [picked, setPicked] = useState({ cropId: null as string | null, at: '' });
  const [editing, setEditing] = useState<WageRow>();
  const [setWorkDay] = useSetWorkDayMutation();
  const [repeat] = useRepeatLastDayMutation();
  const [retag] = useRetagDaysMutation();
  const query = useWageSheetQuery(date);

  const { rows, heads = 0, totals, previous, cropId: ownCrop } = query.data ?? {};
  const cropId = ownCrop === undefined ? picked.cropId : ownCrop;
  const started = heads > 0;
  const addWorker = { label: t('wages.addWorker'), onPress: () => go.to({ screen: 'WorkerForm' }) };
  const menu = [
    { icon: 'people' as const, label: t('wages.workers'), onPress: () => go.to({ screen: 'Workers' }) },
    ...useListActions({ table: 'workDays' }),
  ];

  function pickCrop(to: string | null) {
    setPicked({ cropId: to, at: clock.now().toISOString() });
    void act(retag({ date, from: cropId, to }));
  }

  /** Someone who was marked absent returns to their own crop, unless the sheet's has been picked since. */
  const cropOf = ({ day, unticked }: WageRow) =>
    day ? day.cropId : unticked && unticked.updatedAt >= picked.at ? unticked.cropId : cropId;

  return (
    <ListPage
      separate
      title={t('wages.sheet')}
      actions={
        <>
          <RoundButton icon="person-add-outline" {...addWorker} />
          <MenuButton actions={menu} />
        </>
      }
      footer={rows?.length ? <SettleBar /> : null}
      query={{ ...query, data: rows }}
      row={(row) => (
        <WageCard
          row={row}
          cropId={cropId}
          started={started}
          onTick={(units) => act(setWorkDay({ workerId: row.id, date, units, cropId: cropOf(row) }))}
          onEdit={() => setEditing(row)}
        />
      )}
      empty={
        <EmptyList icon="people" title={t('wages.noWorkers')} hint={t('wages.noWorkersHint')} action={addWorker} />
      }
    >
      <DayStepper
        value={date}
        onChange={setDate}
        detail={say([t('wages.heads', { count: heads }), figuresOf(totals)])}
      />
      {previous && (
        <Button
          kind="mint"
          icon="repeat"
          label={
            previous.date === addDays(today, -1)
              ? t('wages.sameAsYesterday')
              : t('wages.sameAs', { date: dayAndMonth(previous.date) })
          }
          onPress={() => act(repeat(date), t(previous.missing > 0 ? 'common.saved' : 'wages.noneToRepeat'))}
        />
      )}
      {rows?.length ? <DayCrop value={cropId} onChange={pickCrop} /> : null}
      {editing && (
        <WorkDaySheet row={editing} date={date} cropId={cropOf(editing)} onClose={() => setEditing(undefined)} />
      )}
    </ListPage>
  );
}
