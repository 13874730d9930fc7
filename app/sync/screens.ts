export { Conflict } from './Conflict';
export { Conflicts } from './Conflicts';
export { ReviewItems } from './ReviewItems';
export { Sync } from './Sync';
export { Twins } from './Twins';
