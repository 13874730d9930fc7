import { StyleSheet } from 'react-native';

import { Amount, AppText, Button, Column, Icon, Row, Tap } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/theme';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { FULL_DAY, HALF_DAY, unitsPhrase } from '@/rules/wages';
import type { WageRow } from '@/services/wages/sheet';
import type { WorkDay } from '@/services/wages/workDays';
import { useLazySettlementOfDayQuery } from '@/store/wages';
import type { Decimal } from '@/types/money';

import { DayTicks, type Tick } from './DayTicks';

interface WageCardProps {
  row: WageRow;
  /** What the sheet as a whole is tagged to. */
  cropId: string | null;
  /** Someone is ticked, so anyone who is not reads as absent. */
  started: boolean;
  onTick(units: Decimal | null): void;
  onEdit(): void;
}

/** One worker on the wage sheet. */
export function WageCard({ row: { worker, namesake, wage, day }, cropId, started, onTick, onEdit }: WageCardProps) {
  const { t, say } = useWords();
  const name = say([worker.name, namesake ? [worker.person?.village, worker.person?.kinName] : null]);
  const tick = (units: Decimal): Tick => ({
    label: say(unitsPhrase(units)),
    chosen: day?.units === units,
    onPress: () => onTick(units),
  });
  const heads = day ? t('wages.heads', { count: Number(day.units) }) : t('wages.howMany');
  const present =
    worker.terms?.gang || Number(day?.units) > 1
      ? [{ label: heads, chosen: !!day, onPress: onEdit }]
      : [tick(FULL_DAY), tick(HALF_DAY)];
  const absent = { label: t('wages.absent'), chosen: started && !day, absence: true, onPress: () => onTick(null) };

  return (
    <Column gap="none" style={styles.card}>
      <Row spread gap="none" style={styles.top}>
        <AppText strong>{name}</AppText>
        <Row spread gap="none" style={styles.figures}>
          <Tap aria-label={t('wages.editDay', { name, wage })} style={styles.wage} onPress={onEdit}>
            <AppText size="caption" color="soft">
              {t('wages.wageOf', { wage })}
            </AppText>
            <Icon name="pencil" size={14} color="soft" />
          </Tap>
          <Amount amount={day?.amount ?? '0'} currency={wage.currency} size="medium" color={day ? 'ink' : 'soft'} />
        </Row>
      </Row>
      {day?.paid ? <PaidDay day={day} /> : <DayTicks name={name} ticks={[...present, absent]} />}
      {day && day.cropId !== cropId ? (
        <AppText size="caption" color="soft" style={styles.crop}>
          {day.crop || t('wages.noCrop')}
        </AppText>
      ) : null}
    </Column>
  );
}

/** A paid day is locked, and opens the payment that would have to be undone. */
function PaidDay({ day }: { day: WorkDay }) {
  const { t, say } = useWords();
  const go = useGo();
  const [findPayment] = useLazySettlementOfDayQuery();

  async function open() {
    const { data: id } = await findPayment(day.id);
    if (id) go.to({ screen: 'Settlement', params: { id } });
  }

  return (
    <Button kind="mint" icon="lock-closed" label={say([unitsPhrase(day.units), t('wages.paid')])} onPress={open} />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  top: { minHeight: TOUCH, alignContent: 'center' },
  figures: { maxWidth: '100%' },
  wage: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%', paddingRight: SPACE.md },
  crop: { paddingTop: SPACE.xs },
});
