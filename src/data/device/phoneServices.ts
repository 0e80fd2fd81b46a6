// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';

import type { Services } from '@domain/services';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getVersion } from 'react-native-device-info';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { v4 as uuid } from 'uuid';

import { createHttpBackend } from '../api/httpBackend';
import { captureView } from './captureView';
import { createConnectivity } from './connectivity';
import { DateTimeInput } from './DateTimeInput';
import { pictureCache } from './files';
import { gallery } from './gallery';
import { keychainVault } from './keychainVault';
import { links } from './links';
import { createNotificationPermission } from './permissions';
import { pickers } from './pickers';
import { sharing } from './sharing';

/** The server at the given address, and the phone's own services. */
export function createPhoneServices(serverAddress: string): Services {
  const storage = createAsyncStorage('turnout');
  return {
    backend: createHttpBackend(serverAddress),
    device: {
      appVersion: getVersion(),
      newId: () => uuid(),
      systemTime: () => Date.now(),
      region: () => ({
        locales: getLocales().map(locale => locale.languageTag),
        country: getCountry(),
        timeZone: getTimeZone(),
        currency: getCurrencies()[0] ?? 'USD',
        hour12: !uses24HourClock(),
      }),
      storage,
      vault: keychainVault,
      connectivity: createConnectivity(serverAddress),
      links,
      sharing,
      captureView,
      gallery,
      pickers,
      pictures: pictureCache,
      notificationPermission: createNotificationPermission(storage),
      DateTimeInput,
    },
  };
}
