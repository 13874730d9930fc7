import { Amount, Card, Column, EntryRow, Labelled, Loaded, Notice, Row } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { balanceOf, inKind, moneyOf, type MoiTally } from '@/rules/moi';
import { useMoiHistoryQuery } from '@/store/moi';

import { MoiBalanceCards } from './MoiBalanceCards';

function Balance({ tally, family }: { tally: MoiTally; family?: boolean }) {
  const { t } = useWords();
  const { money, gold } = balanceOf(tally);
  if (money.length === 0 && gold === '0') return null;
  return (
    <Labelled label={t(family ? 'moi.familyBalance' : 'moi.balance')}>
      <Row wrap>
        <MoiBalanceCards tally={tally} family={family} />
      </Row>
    </Labelled>
  );
}

/** What a person and their linked family gave us, when, and the balance. */
export function MoiHistory({ personId }: { personId: string }) {
  const { t, say } = useWords();
  return (
    <Loaded query={useMoiHistoryQuery(personId)}>
      {({ gifts, own, withFamily }) => (
        <Column testID="moi-history">
          {gifts.length === 0 ? (
            <Notice tone="plain" text={t('moi.nothingFromThem')} />
          ) : (
            <Labelled label={t('moi.theyGave')}>
              <Card rows>
                {gifts.map((gift) => {
                  const money = moneyOf(gift);
                  return (
                    <EntryRow
                      key={gift.id}
                      title={gift.from?.fullName || t('people.unnamed')}
                      detail={say([
                        gift.kinship && t(`people.kin_${gift.kinship}`),
                        inKind(gift),
                        { day: gift.date },
                        gift.title,
                      ])}
                      end={money && <Amount {...money} color="warn" />}
                    />
                  );
                })}
              </Card>
            </Labelled>
          )}
          <Balance tally={own} />
          {withFamily && <Balance tally={withFamily} family />}
        </Column>
      )}
    </Loaded>
  );
}
