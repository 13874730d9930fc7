import { AppText, Column, Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import { shortened } from '@/rules/text';
import type { DeleteEffects, Dependants } from '@/services/deleteEffects';
import type { Phrase } from '@/types/phrase';

/** With more kinds than this, there is no room to name the newest of each. */
const FEW_KINDS = 2;

export const counted = ({ title, count }: Dependants): Phrase => ({
  key: 'common.counted',
  values: { what: title, number: formatNumber(count) },
});

/** What is still owed through a record, what a delete takes with it, and what it leaves. */
export function DeleteEffectsList({ unsettled, dependants }: DeleteEffects) {
  const { t, say } = useWords();
  const owed = unsettled.map(({ side, ...money }) => `${t(`common.${side}`)}: ${say(money)}`);
  const going = dependants.filter(({ owned }) => owned).map((kind) => say(counted(kind)));
  const staying = dependants.filter(({ owned }) => !owned);
  return (
    <>
      {owed.length > 0 && <Notice tone="warn" text={[t('common.deleteUnsettled'), ...owed].join('\n')} />}
      {going.length > 0 && <Notice tone="warn" icon="trash" text={[t('common.deleteTakes'), ...going].join('\n')} />}
      {staying.length > 0 && (
        <Column gap="none">
          <AppText size="label" strong>
            {t('common.deleteLeaves')}
          </AppText>
          {staying.map((kind, index) => (
            <AppText key={index} size="label">
              {say([
                counted(kind),
                staying.length > FEW_KINDS ? null : shortened(say([kind.newest?.title, kind.newest?.detail])),
              ])}
            </AppText>
          ))}
        </Column>
      )}
    </>
  );
}
