export * from './engine';
export * from './preview';
export * from './rate';
export * from './types';
