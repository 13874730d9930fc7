export * from './engine';
export * from './position';
export * from './preview';
export * from './rate';
export * from './types';
