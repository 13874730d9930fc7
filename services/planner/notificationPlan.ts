// What the phone should have scheduled. docs/reminders.md gives the rules.
import { wordsIn, type Words } from '@/locales/words';
import { addDays, instantOf } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { nextDayAt, nextOccurrences } from '@/rules/repeats';
import { appLock } from '@/schema';
import type { Reader } from '@/services/db/types';
import { agenda } from '@/services/feeds';
import { readSettings, type Settings } from '@/services/settings';
import type { DayRange } from '@/types/calendar';
import type { ScheduledNotification } from '@/types/device/notifier';
import type { AgendaItem } from '@/types/feeds';
import { compareText, groupBy } from '@/utils/collections';

import type { Noticed } from './keptAgenda';
import { openReminders, type Reminder } from './openReminders';

/** iOS keeps 64. */
export const MOST_SCHEDULED = 60;
/** So many automatic notices come before the later turns of repeats, which could otherwise take every place. */
const KEPT_FOR_NOTICES = 15;
const TURNS_AHEAD = { none: 1, daily: 30, weekly: 12, monthly: 12, yearly: 3 };
const NOTICE_DAYS = 366;
const MORNING = '08:00';
const EVENING = '18:00';
/** Android may deliver this late. Until then a notification whose time has come must not be cancelled. */
const LATE_MS = 3_600_000;

/** What a tap opens: a reminder by its id, a day's items of one kind, or those told of on the eve of that day. */
export type Subject = [kind: AgendaItem['kind'] | 'eve' | 'renew', key: string];

export const subjectOf = (notificationId: string) => notificationId.split('_', 2) as Subject;

/** The phone reports only ids, so an id changes whenever the time or the text does. */
function notification(subject: Subject, content: Omit<ScheduledNotification, 'id'>): ScheduledNotification {
  const { at, daily, title, body } = content;
  const when = daily ? at.toISOString().slice(11) : at.toISOString();
  return { ...content, id: [...subject, derivedId(when, title, body)].join('_') };
}

const soonestFirst = (list: ScheduledNotification[]) => list.sort((a, b) => +a.at - +b.at);

function turnsOf(reminder: Reminder, now: Date, { t, time }: Words, locked: boolean) {
  const text = locked
    ? { title: t('common.reminder'), body: t('planner.openToSee') }
    : { title: reminder.title, body: `${t('common.reminder')} · ${time(reminder.time)}` };
  const on = (day: string, daily?: true) =>
    notification(['reminder', reminder.id], { ...text, at: instantOf(day, reminder.time), daily });

  const count = TURNS_AHEAD[reminder.repeat];
  const days = nextOccurrences(reminder, now, count + 1);
  // The phone's daily repeat cannot be told to start later, so until then each day is scheduled by its date.
  if (reminder.repeat === 'daily' && days[0] === nextDayAt(reminder.time, now))
    return { late: [], turns: [on(days[0], true)], beyond: [] };

  const turns = days.map((day) => on(day));
  const recent = nextOccurrences(reminder, new Date(+now - LATE_MS), 1).filter((day) => day !== days[0]);
  return { late: recent.map((day) => on(day)), turns: turns.slice(0, count), beyond: turns.slice(count) };
}

/** The notice that these items share, if they get one. */
function noticeOf([{ kind, date, eveNotice }, ...others]: [Noticed, ...Noticed[]], { t, say }: Words) {
  const body = t('planner.openToSee');
  if (eveNotice)
    return notification(['eve', date], { at: instantOf(addDays(date, -1), EVENING), title: say(eveNotice), body });
  if (kind === 'reminder' || kind === 'holiday' || kind === 'festival' || kind === 'fast') return null;
  const title = t(`planner.notice_${kind}`, { count: others.length + 1 });
  return notification([kind, date], { at: instantOf(date, MORNING), title, body });
}

/** A fast that the user follows is told of whatever the switch for automatic notices says. */
export const wantsNotices = (settings: Settings) => settings.automaticNotices || settings.followedFasts.length > 0;

type ReadAgenda = (range: DayRange) => Promise<Noticed[]>;

/** One for each kind of thing on each day. They name no person and no amount. */
async function automaticNotices(reader: Reader, settings: Settings, readAgenda: ReadAgenda) {
  const words = wordsIn[settings.lang];
  const today = reader.today();
  const all = await readAgenda({ from: today, to: addDays(today, NOTICE_DAYS) });
  const items = all.filter(({ kind }) => settings.automaticNotices || kind === 'fast');
  const notices: ScheduledNotification[] = [];
  const groups = groupBy(items, ({ kind, date, eveNotice }) => date + (eveNotice ? words.say(eveNotice) : kind));
  for (const [, alike] of [...groups].sort(([a], [b]) => compareText(a, b))) {
    const notice = noticeOf(alike, words);
    if (notice) notices.push(notice);
    if (notices.length === 2 * MOST_SCHEDULED) break;
  }
  return soonestFirst(notices);
}

/** What to schedule, and with it what has just come due and may still be on its way. */
export async function planNotifications(
  reader: Reader,
  readAgenda: ReadAgenda = (range) => agenda(reader, range),
): Promise<ScheduledNotification[]> {
  const now = reader.device.clock.now();
  const settings = await readSettings(reader);
  const words = wordsIn[settings.lang];
  const locked = (await reader.db.select({ on: appLock.biometric }).from(appLock)).length > 0;

  const own = (await openReminders(reader)).map((reminder) => turnsOf(reminder, now, words, locked));
  const notices = wantsNotices(settings) ? await automaticNotices(reader, settings, readAgenda) : [];
  const coming = notices.filter(({ at }) => at > now);
  const late = [...own.flatMap((one) => one.late), ...notices.filter(({ at }) => at <= now && +at > +now - LATE_MS)];

  const ranked = [
    ...soonestFirst(own.flatMap(({ turns }) => turns.slice(0, 1))),
    ...coming.slice(0, KEPT_FOR_NOTICES),
    ...soonestFirst(own.flatMap(({ turns }) => turns.slice(1))),
    ...coming.slice(KEPT_FOR_NOTICES),
  ];
  // The last place stands in for the first thing left out, so that the schedule never runs out in silence.
  const renewal = soonestFirst([...ranked.splice(MOST_SCHEDULED - 1), ...own.flatMap(({ beyond }) => beyond)])
    .slice(0, 1)
    .map(({ at }) =>
      notification(['renew', ''], { at, title: words.t('common.reminder'), body: words.t('planner.renew') }),
    );
  return [...late, ...ranked, ...renewal];
}
