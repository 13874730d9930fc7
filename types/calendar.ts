/** A calendar date, `yyyy-mm-dd`. It never passes through UTC, and sorts as text. */
export type Day = string;
/** `yyyy-mm` */
export type Month = string;
/** `HH:mm` on the local clock. */
export type Time = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** A month (`yyyy-mm`), a year (`yyyy`), or all time (empty): the prefix that its days share. */
export type Period = string;
