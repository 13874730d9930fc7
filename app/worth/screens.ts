export { NetWorth } from './NetWorth';
export { Owed } from './Owed';
