import { useState } from 'react';

import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { RecordMenu } from '@/components/records/RecordMenu';
import { ChitSummary } from '@/components/savings/ChitSummary';
import { InstalmentGrid } from '@/components/savings/InstalmentGrid';
import { InstalmentSheet } from '@/components/savings/InstalmentSheet';
import { PayoutSheet } from '@/components/savings/PayoutSheet';
import { useAskIfAhead } from '@/components/savings/useAskIfAhead';
import { AppText, Button, Page, RecordPage, SectionTitle, Tag } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { chitLength, chitMonth, chitMonthNumber, chitValue, KIND_SUFFIX, PAYOUT, type Instalment } from '@/rules/chit';
import { formatMoney } from '@/rules/money';
import type { Chit as ChitRecord } from '@/services/savings/chits';
import { useChitQuery, useSaveInstalmentMutation, useUntakeChitMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

function ChitView({ chit, open }: { chit: ChitRecord; open?: string }) {
  const { t, shortMonth } = useWords();
  const act = useAct();
  const large = useLargeText();
  const [saveInstalment] = useSaveInstalmentMutation();
  const [untake] = useUntakeChitMutation();
  const mayPay = useAskIfAhead(chit);
  const [sheet, setSheet] = useState(open);
  const edited = chit.schedule.find(({ number }) => String(number) === sheet);
  const edit = ({ number }: Instalment) => setSheet(String(number));
  const close = () => setSheet(undefined);

  const { id, kind, currency } = chit;
  const auctioned = kind === 'auction';
  const money = (amount: string) => formatMoney({ amount, currency });
  const monthName = (number: number) => `${shortMonth(chitMonth(chit, number))} ${chitMonth(chit, number).slice(0, 4)}`;
  const inWords = ({ number, amount }: Instalment) => ({
    month: shortMonth(chitMonth(chit, number)),
    amount: money(amount),
  });
  const markPaid = async (month: Instalment) =>
    (await mayPay(month)) &&
    act(
      saveInstalment({ chitId: id, number: month.number, amount: month.amount, paid: true }),
      t('savings.monthPaid', inWords(month)),
    );
  // Only this month is offered, so that a double tap cannot pay the next one too.
  const current = chit.schedule[chitMonthNumber(chit, useToday()) - 1];

  return (
    <Page
      title={chit.name}
      subtitle={auctioned && chit.organiser ? t('savings.organisedBy', { name: chit.organiser }) : chit.organiser}
      hero={{
        label: t(auctioned ? 'savings.chitValue' : 'savings.allInstalments'),
        figure: money(chitValue(chit)),
        tags: (
          <>
            <Tag tone="band" label={t('savings.aMonth', { amount: money(chit.monthlyAmount) })} />
            <Tag
              tone="band"
              label={auctioned ? t('savings.memberCount', { count: chit.members }) : t(`savings.kind_${kind}`)}
            />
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
              label: t(auctioned ? 'savings.untake' : 'savings.unreceive'),
              onPress: () => act(untake(id), t('common.saved')),
            },
          ]}
        />
      }
      footer={
        current &&
        !current.paid &&
        !chit.position.finished && (
          <>
            <Button
              icon="mdi:check-bold"
              label={t('savings.payMonth', inWords(current))}
              onPress={() => markPaid(current)}
            />
            {!large && (
              <Button
                kind="text"
                label={t(`savings.anotherAmount${KIND_SUFFIX[kind]}`)}
                onPress={() => edit(current)}
              />
            )}
          </>
        )
      }
    >
      <ChitSummary chit={chit} onTake={() => setSheet(PAYOUT)} />
      <RecordPhotos table="chits" id={id} />
      <SectionTitle
        title={t('savings.instalments')}
        aside={t('loans.span', { from: monthName(1), to: monthName(chitLength(chit)) })}
      />
      <InstalmentGrid chit={chit} onPress={(month) => (month.paid ? edit(month) : markPaid(month))} />
      <AppText size="label" color="soft">
        {t('savings.gridHint')}
      </AppText>
      {sheet === PAYOUT && <PayoutSheet chit={chit} onClose={close} />}
      {edited && <InstalmentSheet chit={chit} month={edited} onClose={close} />}
    </Page>
  );
}

/** `open` is the number of an instalment, or the payout, whose sheet starts open. */
export function Chit({ route }: ScreenProps<{ id: string; open?: string }>) {
  return (
    <RecordPage title={useWords().t('common.chits')} query={useChitQuery(route.params.id)}>
      {(chit) => <ChitView chit={chit} open={route.params.open} />}
    </RecordPage>
  );
}
