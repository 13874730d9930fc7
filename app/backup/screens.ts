export { Backup } from './Backup';
export { Restore } from './Restore';
