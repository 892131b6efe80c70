import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { createPhoneAdapters } from '@/device/phone';

registerRootComponent(createApp(createPhoneAdapters()));
