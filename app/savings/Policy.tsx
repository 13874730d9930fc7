import { useState } from 'react';

import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { RecordMenu } from '@/components/records/RecordMenu';
import { MaturityReceived } from '@/components/savings/MaturityReceived';
import { PremiumSheet } from '@/components/savings/PremiumSheet';
import {
  AppText,
  Button,
  Card,
  Facts,
  LineRow,
  ListPage,
  Notice,
  RecordPage,
  SectionTitle,
  Tag,
} from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { countdown } from '@/rules/dues';
import { formatMoney } from '@/rules/money';
import type { Policy as PolicyRecord } from '@/services/savings/policies';
import { usePolicyQuery, usePremiumsInfiniteQuery, useSetPolicyEndedMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

function PolicyView({ policy, pay }: { policy: PolicyRecord; pay?: string }) {
  const { t, say, day } = useWords();
  const today = useToday();
  const go = useGo();
  const ask = useAsk();
  const act = useAct();
  const [setEnded] = useSetPolicyEndedMutation();
  const [paying, setPaying] = useState(pay);
  const {
    id,
    policyName,
    currency,
    nextDue,
    endsOn,
    ended,
    closedOn,
    sumAssured,
    maturesOn,
    maturityAmount,
    maturity,
  } = policy;
  const form = { screen: 'PolicyForm', params: { id } } as const;

  const endOrResume = t(closedOn ? 'savings.resumePolicy' : 'savings.endPolicy');
  async function toggleEnded() {
    const question = {
      title: endOrResume,
      subject: policyName,
      message: t('savings.endPolicyHint'),
      confirm: endOrResume,
    };
    if (closedOn || (await ask(question))) await act(setEnded({ id, ended: !closedOn }), t('common.saved'));
  }

  return (
    <ListPage
      title={policyName}
      subtitle={policy.insurer}
      hero={{
        label: t('savings.premium'),
        figure: formatMoney({ amount: policy.premium, currency }),
        tags: <Tag tone="band" label={t(`savings.${policy.frequency}`)} />,
      }}
      actions={
        <RecordMenu
          record={{ table: 'policies', id }}
          edit={form}
          actions={[
            !maturity && {
              icon: 'cash',
              label: t('savings.recordReceived'),
              onPress: () => go.to({ screen: 'MaturityForm', params: { savingId: id } }),
            },
            !maturity && { icon: closedOn ? 'refresh' : 'close-circle', label: endOrResume, onPress: toggleEnded },
          ]}
        />
      }
      footer={
        !ended && <Button icon="mdi:check-bold" label={t('savings.premiumPaid')} onPress={() => setPaying(nextDue)} />
      }
      query={usePremiumsInfiniteQuery(id)}
      row={(premium) => <LineRow line={premium} />}
      empty={<AppText color="soft">{t('savings.noPremiums')}</AppText>}
    >
      {ended ? (
        <Notice
          tone="good"
          icon="checkmark-circle"
          text={t('savings.policyEnded')}
          action={
            closedOn || maturity || !endsOn ? undefined : { label: t('savings.changeEnd'), onPress: () => go.to(form) }
          }
        />
      ) : (
        <Notice
          tone={nextDue < today ? 'danger' : 'info'}
          icon="calendar"
          text={say([`${t('savings.nextDue')}: ${day(nextDue)}`, countdown(nextDue, today)])}
        />
      )}
      <MaturityReceived savingId={id} awaited={!closedOn && !!maturesOn && maturesOn <= today} />
      {sumAssured || endsOn || maturesOn || closedOn ? (
        <Card>
          <Facts
            facts={[
              sumAssured ? { label: 'savings.sumAssured', value: { amount: sumAssured, currency } } : null,
              endsOn ? { label: 'savings.endsOn', value: { day: endsOn } } : null,
              maturesOn ? { label: 'savings.maturesOn', value: { day: maturesOn } } : null,
              maturityAmount ? { label: 'savings.maturityAmount', value: { amount: maturityAmount, currency } } : null,
              closedOn ? { label: 'savings.closedOn', value: { day: closedOn } } : null,
            ]}
          />
        </Card>
      ) : null}
      <RecordPhotos table="policies" id={id} />
      <SectionTitle title={t('savings.premiumsPaid')} />
      {paying ? <PremiumSheet policy={policy} dueDate={paying} onClose={() => setPaying(undefined)} /> : null}
    </ListPage>
  );
}

/** `pay` is the date of a premium whose sheet starts open. */
export function Policy({ route }: ScreenProps<{ id: string; pay?: string }>) {
  return (
    <RecordPage title={useWords().t('common.insurance')} query={usePolicyQuery(route.params.id)}>
      {(policy) => <PolicyView policy={policy} pay={route.params.pay} />}
    </RecordPage>
  );
}
