import { registerRootComponent } from 'expo';

import { services } from '@pennyfrost/app/services';

import { createApp } from '~ui/App';

import { createPolledPush } from './polledPush';

registerRootComponent(createApp({ ...services, push: createPolledPush(services.apiUrl) }));
