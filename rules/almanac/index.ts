// docs/almanac.md states these rules and how they were checked.
export { almanacDay, type AlmanacDay, type Span } from './almanacDay';
export { nextChandrashtamams, rasiAffected } from './chandrashtamam';
export type { ElementName } from './cycles';
export {
  chandrashtamam,
  dayYogamOf,
  dayYogams,
  gowriTimes,
  horaiTimes,
  nokku,
  soolam,
  stretchesOf,
  type DayYogam,
  type Gowri,
  type Planet,
  type Slot,
  type Stretch,
} from './dailySheet';
export { festivalsIn, isFestival, type Festival } from './festivals';
export { goodDays, objectionsTo, type GoodDay, type Objection, type Wishes } from './goodDays';
export { FASTS, fastsIn, nextMoonDay, type Fast } from './monthlyDays';
export { isMuhurtham } from './muhurtham';
export { datesKeptAs, isFast, observances, observancesOn, type Observance } from './observances';
export {
  birthFrom,
  birthSignOf,
  bornOn,
  hasDied,
  livingRasi,
  possibleRasis,
  rasisOfStar,
  starsOfRasi,
  tamilDateRules,
  tamilDateValues,
  type TamilDateColumn,
  type TamilDateValues,
} from './personDates';
export { CHENNAI, districtNamed, placeOf, type Place } from './place';
export { signsOn, type Signs } from './signs';
export { tamilDate, type DateSystem, type TamilDate } from './tamilDate';
export { tamilMonthsIn, usualFirst, yearlyDay, yearlyOf, type Yearly, type YearlyDay } from './yearlyDays';
