import { useCashBookActions } from '@/components/money/useCashBookActions';
import { RecordMenu } from '@/components/records/RecordMenu';
import { Button, EmptyList, LineRow, ListPage, MenuButton, RecordPage, Tag, type MenuAction } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { homeFirst } from '@/rules/money';
import { CASH } from '@/schema';
import { useAccountQuery, useCashBookInfiniteQuery } from '@/store/money';
import type { Dealing } from '@/types/feeds';
import type { ScreenProps } from '@/types/routes';

const row = (line: Dealing) => <LineRow line={line} undated />;

export function Account({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t, say, nearDay } = useWords();
  const go = useGo();
  const today = useToday();
  const { currency } = useSettings();
  const filter = { period: '', account: id };
  const lines = useCashBookInfiniteQuery(filter);
  const accountId = id === CASH ? undefined : id;
  const actions: MenuAction[] = [
    {
      icon: 'swap-horizontal',
      label: t('money.moveMoney'),
      onPress: () => go.to({ screen: 'TransferForm', params: { accountId } }),
    },
    ...useCashBookActions(filter),
  ];

  return (
    <RecordPage title={t('common.account')} query={useAccountQuery(id)}>
      {({ title, detail, balances }) => {
        const [main, ...others] = homeFirst(balances, currency);
        return (
          <ListPage
            title={say(title)}
            subtitle={say([
              detail,
              main ? t('money.countedOn', { day: { day: main.countedOn } }) : t('money.notCounted'),
            ])}
            hero={
              main && {
                label: t('money.balance'),
                figure: say(main),
                tags: others.map((other) => <Tag key={other.currency} tone="band" label={say(other)} />),
              }
            }
            actions={
              accountId ? (
                <RecordMenu
                  record={{ table: 'accounts', id }}
                  edit={{ screen: 'AccountForm', params: { id } }}
                  actions={actions}
                />
              ) : (
                <MenuButton actions={actions} />
              )
            }
            footer={
              <Button
                icon="checkmark-done"
                label={t('money.count')}
                onPress={() => go.to({ screen: 'AccountCountForm', params: { accountId, currency: main?.currency } })}
              />
            }
            query={lines}
            heading={({ date }) => nearDay(date, today)}
            row={row}
            empty={<EmptyList icon="wallet" title={t('common.nothingYet')} hint={t('money.accountsHint')} />}
          />
        );
      }}
    </RecordPage>
  );
}
