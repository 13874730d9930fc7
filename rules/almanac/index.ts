// docs/almanac.md states these rules and how they were checked.
export { almanacDay, type AlmanacDay, type Span } from './almanacDay';
export * from './chandrashtamam';
export type { ElementName } from './cycles';
export * from './dailySheet';
export { festivalsIn, isFestival, type Festival } from './festivals';
export * from './goodDays';
export { FASTS, fastsIn, nextMoonDay, type Fast } from './monthlyDays';
export { isMuhurtham } from './muhurtham';
export * from './observances';
export * from './personDates';
export * from './place';
export * from './signs';
export { tamilDate, type DateSystem, type TamilDate } from './tamilDate';
export * from './yearlyDays';
