export { AlmanacYear } from './AlmanacYear';
export { Calendar } from './Calendar';
export { GoodDays } from './GoodDays';
export { Panchangam } from './Panchangam';
