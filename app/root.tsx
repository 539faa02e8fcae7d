import { isRunningInExpoGo } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { App } from './app';
import type { createPhoneServices } from './services/phone-services';
import type { createSampleServices } from './services/sample-services';

void preventAutoHideAsync();

/* eslint-disable @typescript-eslint/no-require-imports --
   Expo Go has no calendar or store, so their libraries must not load there.
   A release build drops the `__DEV__` branch, and the stand-ins with it. */
const services =
    __DEV__ && isRunningInExpoGo()
        ? (require('./services/sample-services').createSampleServices as typeof createSampleServices)()
        : (require('./services/phone-services').createPhoneServices as typeof createPhoneServices)();

export const Root = (): ReactNode => <App services={services} />;
