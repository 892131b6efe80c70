import type { DeviceAdapters } from './adapters';
import { createRequiredContext } from './create-required-context';

export const [DeviceContext, useDevice] = createRequiredContext<DeviceAdapters>('DeviceContext');
