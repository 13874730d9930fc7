import { StyleSheet, View } from 'react-native';

import { AppText, Grid, Icon, Row, Sheet, Shortcut, Tap } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TONES } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { useFills } from '@/context/ThemeContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';
import type { Link } from '@/types/routes';

const MONEY = [
  { kind: 'expense', icon: 'arrow-up-circle', tone: TONES.danger },
  { kind: 'income', icon: 'arrow-down-circle', tone: TONES.good },
] as const;

/** The widths make two rows, and fit each one's longest word on the narrowest phone. */
const OTHERS: [TextKey, IconName, Link, width: `${number}%`][] = [
  ['common.moi', 'gift', { screen: 'MoiEntryForm' }, '22%'],
  ['common.loan', 'mdi:hand-coin', { screen: 'LoanForm' }, '22%'],
  ['loans.loanRepayment', 'arrow-undo', { screen: 'ChooseDebt' }, '30%'],
  ['common.milk', 'mdi:cow', { screen: 'MilkSheet' }, '22%'],
  ['common.task', 'checkbox', { screen: 'TaskForm' }, '33%'],
  ['common.reminder', 'alarm', { screen: 'ReminderForm' }, '41%'],
  ['common.note', 'document-text', { screen: 'NoteForm' }, '25%'],
];

export function QuickAdd({ onClose }: { onClose(): void }) {
  const fills = useFills();
  const { t } = useWords();
  const go = useGo();
  const { farming } = useSettings();

  function open(link: Link) {
    onClose();
    go.to(link);
  }

  return (
    <Sheet title={t('home.quickAddTitle')} onClose={onClose}>
      <Grid>
        {MONEY.map(({ kind, icon, tone }) => (
          <Tap
            key={kind}
            style={[styles.money, fills[tone.well]]}
            onPress={() => open({ screen: 'TransactionForm', params: { kind } })}
          >
            <Row gap="xs">
              <Icon name={icon} size={36} color={tone.text} />
              <AppText size="heading" color={tone.text}>
                {t(`common.${kind}`)}
              </AppText>
            </Row>
            <AppText size="label" color={tone.text}>
              {t(`home.${kind}Hint`)}
            </AppText>
          </Tap>
        ))}
      </Grid>
      <View style={styles.others}>
        {OTHERS.filter(([label]) => farming || label !== 'common.milk').map(([label, icon, link, width]) => (
          <Shortcut key={label} width={width} icon={icon} label={t(label)} onPress={() => open(link)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  money: { flexGrow: 1, justifyContent: 'flex-start', gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.card },
  others: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
});
