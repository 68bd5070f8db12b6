import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { AppServices } from '@domain/ports/app-services';
import type * as DeviceModule from '@infrastructure/device/create-device-services';

import { App } from '../src/app';
import type * as BrowserModule from './browser/create-browser-services';

function registerApp(services: AppServices): void {
  registerRootComponent(() => <App services={services} />);
}

// A static import would evaluate each platform's modules on the other, and a phone must register
// its root component synchronously, which excludes import().
if (Platform.OS === 'web') {
  const { createBrowserServices } =
    require('./browser/create-browser-services') as typeof BrowserModule;
  void createBrowserServices().then(registerApp);
} else {
  const { createDeviceServices } =
    require('@infrastructure/device/create-device-services') as typeof DeviceModule;
  registerApp(createDeviceServices());
}
