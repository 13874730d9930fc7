import { useState } from 'react';

import { RecordMenu } from '@/components/records/RecordMenu';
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
import { useWords } from '@/hooks/useWords';
import { countdown } from '@/rules/dues';
import { formatMoney } from '@/rules/money';
import type { Policy as PolicyRecord } from '@/services/savings/policies';
import { usePolicyQuery, usePremiumsInfiniteQuery, useSetPolicyEndedMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

function PolicyView({ policy }: { policy: PolicyRecord }) {
  const { t, say, day } = useWords();
  const today = useToday();
  const ask = useAsk();
  const act = useAct();
  const [setEnded] = useSetPolicyEndedMutation();
  const [paying, setPaying] = useState(false);
  const { id, policyName, currency, nextDue, endsOn, ended, sumAssured } = policy;

  const endOrResume = t(ended ? 'savings.resumePolicy' : 'savings.endPolicy');
  async function toggleEnded() {
    const question = {
      title: endOrResume,
      subject: policyName,
      message: t('savings.endPolicyHint'),
      confirm: endOrResume,
    };
    if (ended || (await ask(question))) await act(setEnded({ id, ended: !ended }), t('common.saved'));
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
          edit={{ screen: 'PolicyForm', params: { id } }}
          actions={[{ icon: ended ? 'refresh' : 'close-circle', label: endOrResume, onPress: toggleEnded }]}
        />
      }
      footer={
        !ended && <Button icon="mdi:check-bold" label={t('savings.premiumPaid')} onPress={() => setPaying(true)} />
      }
      query={usePremiumsInfiniteQuery(id)}
      row={(premium) => <LineRow line={premium} />}
      empty={<AppText color="soft">{t('savings.noPremiums')}</AppText>}
    >
      {ended ? (
        <Notice tone="good" icon="checkmark-circle" text={t('savings.policyEnded')} />
      ) : (
        <Notice
          tone={nextDue < today ? 'danger' : 'info'}
          icon="calendar"
          text={say([`${t('savings.nextDue')}: ${day(nextDue)}`, countdown(nextDue, today)])}
        />
      )}
      {sumAssured || endsOn ? (
        <Card>
          <Facts
            facts={[
              sumAssured ? { label: 'savings.sumAssured', value: { amount: sumAssured, currency } } : null,
              endsOn ? { label: 'savings.endsOn', value: { day: endsOn } } : null,
            ]}
          />
        </Card>
      ) : null}
      <SectionTitle title={t('savings.premiumsPaid')} />
      {paying && <PremiumSheet policy={policy} onClose={() => setPaying(false)} />}
    </ListPage>
  );
}

export function Policy({ route }: ScreenProps<{ id: string }>) {
  return (
    <RecordPage title={useWords().t('common.insurance')} query={usePolicyQuery(route.params.id)}>
      {(policy) => <PolicyView policy={policy} />}
    </RecordPage>
  );
}
