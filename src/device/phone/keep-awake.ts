import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../adapters';

export const keepAwake: KeepAwake = {
  activate: () => void activateKeepAwakeAsync().catch(console.warn),
  deactivate: () => void deactivateKeepAwake().catch(console.warn),
};
