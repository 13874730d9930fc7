export { Calendar } from './Calendar';
export { Panchangam } from './Panchangam';
