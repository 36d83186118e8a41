import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { createPhoneServices } from './services/device/phoneServices';

registerRootComponent(createApp(createPhoneServices()));
