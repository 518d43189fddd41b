export * from './checkRun';
export * from './primitives';
export * from './reports';
export * from './storeData';
export * from './userData';
