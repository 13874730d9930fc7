import { sql, type SQLWrapper } from 'drizzle-orm';

/** In SQL, the months from year 0 to a date or a month. */
export const monthIndex = (date: SQLWrapper | string) => sql`(substr(${date}, 1, 4) * 12 + substr(${date}, 6, 2))`;
