export * from './edit';
export * from './engine';
export * from './instalments';
export * from './preview';
export * from './rate';
export * from './schedule';
export * from './types';
