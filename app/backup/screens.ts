export { Backup } from './Backup';
export { Repaired } from './Repaired';
export { Restore } from './Restore';
