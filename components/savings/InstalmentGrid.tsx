import { AppText, Grid, Icon, Row, Tap } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { useOnce } from '@/hooks/useOnce';
import { useWords } from '@/hooks/useWords';
import { instalmentDue, type Instalment } from '@/rules/chit';
import { monthOf } from '@/rules/dates';
import { formatMoney, symbolOf } from '@/rules/money';
import type { Chit } from '@/services/savings/chits';

const MARKS = {
  paid: { icon: 'checkmark-circle', color: 'onTint' },
  taken: { icon: 'star', color: 'action' },
  current: { icon: 'alarm', color: 'warn' },
  late: { icon: 'alert-circle', color: 'danger' },
} as const;

interface InstalmentGridProps {
  chit: Chit;
  onPress(instalment: Instalment): unknown;
}

function InstalmentCell({ chit, instalment, onPress }: InstalmentGridProps & { instalment: Instalment }) {
  const styles = useStyles();
  const { t, say, shortMonth } = useWords();
  const today = useToday();
  const [press] = useOnce(() => onPress(instalment));

  const { number, paid, amount } = instalment;
  const money = { amount, currency: chit.currency };
  const due = instalmentDue(chit, number);
  const month = monthOf(due);
  const waiting = due < today ? 'late' : month === monthOf(today) ? 'current' : 'unpaid';
  const state = paid ? 'paid' : chit.position.finished ? 'unpaid' : waiting;
  const taken = month === chit.takenMonth;
  const mark = state === 'unpaid' ? null : MARKS[state];
  const color = taken && paid ? 'onAction' : (mark?.color ?? 'soft');
  return (
    <Tap
      aria-label={say([
        t('savings.monthNumber', { number }),
        { month },
        t(`savings.${state}`),
        money,
        taken ? t('savings.taken') : null,
      ])}
      style={[styles.cell, styles[state], taken && paid && styles.taken]}
      onPress={press}
    >
      <Row gap="xs">
        <AppText size="small" color={color}>
          {number}
        </AppText>
        {mark && <Icon name={mark.icon} size={16} color={color} />}
        {taken && <Icon name="star" size={16} color={color} />}
      </Row>
      <AppText size="label" color={color}>
        {shortMonth(month)}
      </AppText>
      {amount !== chit.monthlyAmount && (
        <AppText size="caption" strong color={color}>
          {formatMoney(money).replace(symbolOf(chit.currency), '')}
        </AppText>
      )}
    </Tap>
  );
}

export function InstalmentGrid(props: InstalmentGridProps) {
  const { t } = useWords();
  return (
    <>
      <Grid columns={4}>
        {props.chit.schedule.map((instalment) => (
          <InstalmentCell key={instalment.number} instalment={instalment} {...props} />
        ))}
      </Grid>
      <Row wrap>
        {(Object.keys(MARKS) as (keyof typeof MARKS)[]).map((state) => (
          <Row key={state} gap="xs">
            <Icon name={MARKS[state].icon} size={16} color={MARKS[state].color} />
            <AppText size="caption" color="soft">
              {t(`savings.${state}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 56,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  paid: { borderColor: colors.tint, backgroundColor: colors.tint },
  taken: { borderColor: colors.action, backgroundColor: colors.action },
  current: { borderColor: colors.warn, backgroundColor: colors.warnTint },
  late: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  unpaid: { borderColor: colors.edge, backgroundColor: colors.card },
}));
