export type * from './adapters';
export { createRequiredContext } from './create-required-context';
export { DeviceContext, useDevice } from './device-context';
