import { useState } from 'react';

import { RecordMenu } from '@/components/records/RecordMenu';
import { InstalmentSheet, TakeSheet } from '@/components/savings/ChitSheets';
import { ChitSummary } from '@/components/savings/ChitSummary';
import { InstalmentGrid } from '@/components/savings/InstalmentGrid';
import { AppText, Button, Page, RecordPage, SectionTitle, Tag } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { chitLength, chitMonth, chitMonthNumber, chitValue, type Instalment } from '@/rules/chit';
import { formatMoney } from '@/rules/money';
import type { Chit as ChitRecord } from '@/services/savings/chits';
import { useChitQuery, useSaveInstalmentMutation, useUntakeChitMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

function ChitView({ chit }: { chit: ChitRecord }) {
  const { t, shortMonth } = useWords();
  const act = useAct();
  const large = useLargeText();
  const [saveInstalment] = useSaveInstalmentMutation();
  const [untake] = useUntakeChitMutation();
  const [sheet, setSheet] = useState<Instalment | 'take' | null>(null);

  const { id, currency } = chit;
  const money = (amount: string) => formatMoney({ amount, currency });
  const monthName = (number: number) => `${shortMonth(chitMonth(chit, number))} ${chitMonth(chit, number).slice(0, 4)}`;
  const inWords = ({ number, amount }: Instalment) => ({
    month: shortMonth(chitMonth(chit, number)),
    amount: money(amount),
  });
  const markPaid = (month: Instalment) =>
    act(saveInstalment({ ...month, chitId: id, paid: true }), t('savings.monthPaid', inWords(month)));
  // Only this month is offered, so that a double tap cannot pay the next one too.
  const current = chit.schedule[chitMonthNumber(chit, useToday()) - 1];

  return (
    <Page
      title={chit.name}
      subtitle={chit.organiser && t('savings.organisedBy', { name: chit.organiser })}
      hero={{
        label: t('savings.chitValue'),
        figure: money(chitValue(chit)),
        tags: (
          <>
            <Tag tone="band" label={t('savings.aMonth', { amount: money(chit.monthlyAmount) })} />
            <Tag tone="band" label={t('savings.memberCount', { count: chit.members })} />
          </>
        ),
      }}
      actions={
        <RecordMenu
          record={{ table: 'chits', id }}
          edit={{ screen: 'ChitForm', params: { id } }}
          actions={[
            !!chit.takenMonth && {
              icon: 'star-outline',
              label: t('savings.untake'),
              onPress: () => act(untake(id), t('common.saved')),
            },
          ]}
        />
      }
      footer={
        current &&
        !current.paid && (
          <>
            <Button
              icon="mdi:check-bold"
              label={t('savings.payMonth', inWords(current))}
              onPress={() => markPaid(current)}
            />
            {!large && <Button kind="text" label={t('savings.anotherAmount')} onPress={() => setSheet(current)} />}
          </>
        )
      }
    >
      <ChitSummary chit={chit} onTake={() => setSheet('take')} />
      <SectionTitle
        title={t('savings.instalments')}
        aside={t('loans.span', { from: monthName(1), to: monthName(chitLength(chit)) })}
      />
      <InstalmentGrid chit={chit} onPress={(month) => (month.paid ? setSheet(month) : markPaid(month))} />
      <AppText size="label" color="soft">
        {t('savings.gridHint')}
      </AppText>
      {sheet === 'take' ? (
        <TakeSheet chit={chit} onClose={() => setSheet(null)} />
      ) : (
        sheet && <InstalmentSheet chit={chit} instalment={sheet} onClose={() => setSheet(null)} />
      )}
    </Page>
  );
}

export function Chit({ route }: ScreenProps<{ id: string }>) {
  return (
    <RecordPage title={useWords().t('common.chits')} query={useChitQuery(route.params.id)}>
      {(chit) => <ChitView chit={chit} />}
    </RecordPage>
  );
}
