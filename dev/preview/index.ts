import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';

import { createPreviewAdapters } from './adapters';

registerRootComponent(createApp(createPreviewAdapters()));
