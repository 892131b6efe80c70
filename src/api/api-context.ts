import { createRequiredContext } from '@/device';

import type { ApiClient } from './client';
import type { SocketClient } from './socket-client';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
export const [SocketContext, useSocket] = createRequiredContext<SocketClient>('SocketContext');
