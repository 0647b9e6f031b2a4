import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createConnectivity } from './connectivity';
import DatePicker from './DatePicker';
import * as downloads from './downloads';
import * as mediaCache from './mediaCache';
import * as mediaLibrary from './mediaLibrary';
import * as notifications from './notifications';
import { postingServices } from './posting';
import { createPushStub } from './pushStub';
import * as settings from './settings';
import * as sharing from './sharing';
import * as tokenStorage from './tokenStorage';
import * as viewCapture from './viewCapture';

export function createDeviceServices() {
  const { apiUrl } = Constants.expoConfig.extra;
  return {
    apiUrl,
    connectivity: createConnectivity(apiUrl),
    createPushService: createPushStub,
    DatePicker,
    downloads,
    mediaCache,
    mediaLibrary,
    notifications,
    settings,
    sharing,
    storage: AsyncStorage,
    tokenStorage,
    viewCapture,
    ...postingServices,
  };
}
