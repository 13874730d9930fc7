import { AppText, Card, Column, EntryRow, Labelled, Loaded, Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { giftPhrase, type MoiTally } from '@/rules/moi';
import { useMoiHistoryQuery } from '@/store/moi';

import { useMoiBalances } from './useMoiBalances';

function Balance({ tally, whose }: { tally: MoiTally; whose: 'they' | 'family' }) {
  const { t } = useWords();
  const balances = useMoiBalances()(tally, whose);
  if (balances.length === 0) return null;
  return (
    <Labelled label={t(whose === 'family' ? 'moi.familyBalance' : 'moi.balance')}>
      {balances.map(({ figure, meaning, color }) => (
        <AppText key={figure} strong color={color}>
          {`${figure} `}
          <AppText size="label">{meaning}</AppText>
        </AppText>
      ))}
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
                {gifts.map((gift) => (
                  <EntryRow
                    key={gift.id}
                    title={say(giftPhrase(gift))}
                    detail={say([gift.from?.fullName, gift.kinship && t(`people.kin_${gift.kinship}`)])}
                  >
                    <AppText size="label" color="soft">
                      {say([{ day: gift.date }, gift.title])}
                    </AppText>
                  </EntryRow>
                ))}
              </Card>
            </Labelled>
          )}
          <Balance tally={own} whose="they" />
          {withFamily && <Balance tally={withFamily} whose="family" />}
        </Column>
      )}
    </Loaded>
  );
}
