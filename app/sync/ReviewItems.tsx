import { StyleSheet } from 'react-native';

import { AppText, Button, EmptyList, LineRow, ListPage } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { useOpenReviewItemsQuery } from '@/store/home';
import { useConfirmReviewItemMutation } from '@/store/sync';

export function ReviewItems() {
  const { t, say } = useWords();
  const act = useAct();
  const query = useOpenReviewItemsQuery();
  const [confirm] = useConfirmReviewItemMutation();
  return (
    <ListPage
      title={t('sync.needsALook')}
      query={query}
      row={({ id, question, records }) => (
        <>
          <AppText strong color="warn" style={styles.inset}>
            {say(question)}
          </AppText>
          {records.map((line) => (
            <LineRow key={line.id} line={line} />
          ))}
          <Button
            kind="mint"
            label={t(records.length > 1 ? 'sync.bothRight' : 'sync.itIsRight')}
            style={styles.inset}
            onPress={() => act(confirm(id), { key: 'sync.confirmed' })}
          />
        </>
      )}
      empty={<EmptyList icon="checkmark-done" title={t('sync.nothingToReview')} />}
    >
      {query.data?.length ? <AppText color="soft">{t('sync.reviewHint')}</AppText> : null}
    </ListPage>
  );
}

const styles = StyleSheet.create({ inset: { margin: SPACE.md } });
