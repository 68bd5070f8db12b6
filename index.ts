import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@infrastructure/device/create-device-services';

import { App } from './src/app';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
