// Every screen of the root stack, by route name. Its props declare its parameters.
export { Tabs } from './tabs/Tabs';
export { RecordScreen as Record } from './RecordScreen';
export * from './almanac/screens';
export * from './backup/screens';
export * from './bills/screens';
export * from './farm/screens';
export * from './files/screens';
export * from './loans/screens';
export * from './moi/screens';
export * from './money/screens';
export * from './people/screens';
export * from './planner/screens';
export * from './savings/screens';
export * from './search/screens';
export * from './settings/screens';
export * from './sync/screens';
export * from './wages/screens';
export * from './worth/screens';
