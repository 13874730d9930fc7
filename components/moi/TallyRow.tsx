import { AppText, EntryRow, PhotoMark, type EntryRowProps } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { countOf, worthPhrase, type MoiTally } from '@/rules/moi';
import { homeFirst } from '@/rules/money';
import { MOI_DIRECTIONS } from '@/schema';
import type { MoiEventSummary } from '@/services/moi/events';
import type { Day } from '@/types/calendar';

/** What the moi comes to each way. */
export function TallyLines({ tally }: { tally: MoiTally }) {
  const { t, say } = useWords();
  const { currency } = useSettings();
  return MOI_DIRECTIONS.map((direction) => {
    const { money, gold } = tally[direction];
    const worth = say(worthPhrase({ money: homeFirst(money, currency), gold }));
    return worth ? (
      <AppText key={direction} size="label" color="warn" strong>
        {`${t(`moi.${direction}`)}: ${worth}`}
      </AppText>
    ) : null;
  });
}

/** A row with a count of gifts, and what they come to. */
export function TallyRow({ tally, date, children, ...row }: EntryRowProps & { tally: MoiTally; date?: Day }) {
  const { t, say } = useWords();
  const count = countOf(tally);
  return (
    <EntryRow {...row}>
      <AppText size="label" color="soft">
        {say([date && { day: date }, count > 0 ? t('moi.count', { count }) : null])}
      </AppText>
      <TallyLines tally={tally} />
      {children}
    </EntryRow>
  );
}

export function EventRow({ event, onPress }: { event: MoiEventSummary; onPress(): void }) {
  const { say } = useWords();
  const { icon, tone, title, date, detail, tally } = event;
  return (
    <TallyRow
      icon={icon}
      tone={tone}
      title={say(title)}
      detail={say(detail)}
      date={date}
      tally={tally}
      onPress={onPress}
    >
      <PhotoMark id={event.id} />
    </TallyRow>
  );
}
