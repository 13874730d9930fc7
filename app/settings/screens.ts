export { DeleteCategory } from './DeleteCategory';
export { Location } from './Location';
export { Privacy } from './Privacy';
export { RecentlyDeleted } from './RecentlyDeleted';
export { SetPin } from './SetPin';
export { Settings } from './Settings';
