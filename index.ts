import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app';
import { deviceServices } from '@/services/device/device-services';

function DeviceApp(): ReactElement {
  return createElement(App, { services: deviceServices });
}

registerRootComponent(DeviceApp);
