import { ListButtons } from '@/components/records/ListButtons';
import { Amount, Button, Card, Column, EntryRow, Loaded, Notice, Page } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useAccountBalancesQuery } from '@/store/money';

export function Accounts() {
  const { t, say } = useWords();
  const go = useGo();
  const query = useAccountBalancesQuery();
  const add = { label: t('money.newAccount'), onPress: () => go.to({ screen: 'AccountForm' }) };
  const several = (query.data?.length ?? 0) > 1;
  return (
    <Page
      title={t('money.accounts')}
      actions={several && <ListButtons table="accounts" add={add} />}
      footer={
        several ? (
          <Button
            icon="swap-horizontal"
            label={t('money.moveMoney')}
            onPress={() => go.to({ screen: 'TransferForm' })}
          />
        ) : (
          query.data && <Button icon="add" {...add} />
        )
      }
    >
      <Loaded query={query}>
        {(accounts) => (
          <>
            <Card rows>
              {accounts.map(({ id, icon, tone, title, detail, balances }) => (
                <EntryRow
                  key={id}
                  icon={icon}
                  tone={tone}
                  title={say(title)}
                  detail={say([detail, balances.length === 0 ? t('money.notCounted') : null])}
                  end={
                    balances.length > 0 ? (
                      <Column gap="none">
                        {balances.map(({ amount, currency }) => (
                          <Amount key={currency} amount={amount} currency={currency} />
                        ))}
                      </Column>
                    ) : undefined
                  }
                  onPress={() => go.to({ screen: 'Account', params: { id } })}
                />
              ))}
            </Card>
            {accounts.some(({ balances }) => balances.length === 0) && <Notice text={t('money.accountsHint')} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
