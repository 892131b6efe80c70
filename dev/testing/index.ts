export * from './builders';
export * from './fake-adapters';
export * from './fake-api';
export * from './fake-socket';
export * from './memory-storage';
export * from './render-screen';
export * from './test-services';
