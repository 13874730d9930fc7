import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, LineRow, SectionTitle } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAsk } from '@/context/AskContext';
import { useReport } from '@/context/OutcomeContext';
import { useAct } from '@/hooks/useAct';
import { useRecordCount } from '@/hooks/useRecordCount';
import { useWords } from '@/hooks/useWords';
import type { BroughtBack, DeletedSince } from '@/services/merge/deletedSince';
import { useRestoreDeletedMutation } from '@/store/sync';

/** What a merged backup holds and the book has deleted. */
export function DeletedSinceOffer({ offer, onTaken }: { offer: DeletedSince; onTaken(outcome: BroughtBack): void }) {
  const { t } = useWords();
  const ask = useAsk();
  const act = useAct();
  const report = useReport();
  const recordCount = useRecordCount();
  const [restore] = useRestoreDeletedMutation();
  const { rows, total, lines } = offer;

  async function bringBack(id: string | null) {
    const written = await act(restore({ rows, id }));
    if (!written) return;
    report({ message: { key: 'settings.broughtBack' }, subject: recordCount(written.value.count) });
    onTaken(written.value);
  }

  async function bringAllBack() {
    const question = { title: t('sync.allBackQuestion'), subject: recordCount(total), message: t('sync.allBackHint') };
    if (await ask({ ...question, confirm: t('common.yes') })) await bringBack(null);
  }

  return (
    <>
      <SectionTitle title={t('sync.deletedSince')} aside={recordCount(total)} />
      <AppText size="label" color="soft">
        {t('sync.deletedSinceHint')}
      </AppText>
      <Card rows testID="deleted-since">
        {lines.map(({ parts, ...line }) => (
          <View key={line.id}>
            <LineRow line={{ ...line, detail: [line.detail, parts > 0 ? `+ ${recordCount(parts)}` : null] }} />
            <Button
              kind="mint"
              label={t('settings.bringBack')}
              style={styles.button}
              onPress={() => bringBack(line.id)}
            />
          </View>
        ))}
      </Card>
      {lines.length > 1 && <Button kind="outline" label={t('sync.allBack')} onPress={bringAllBack} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { margin: SPACE.md, marginTop: 0 } });
