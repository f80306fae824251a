import { registerRootComponent } from 'expo';

import { createApp } from '~ui/App';

import { services } from './services';

registerRootComponent(createApp(services));
