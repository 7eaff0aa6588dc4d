import { createDeviceServices } from '@marram/mobile/native/deviceServices';
import { devConfig } from '../config';
import { presentAlert } from '../pushGateway';

/** For Expo Go, which has its own maps key. Passkeys need a build associated with an https domain. */
export function createPlatformServices() {
  return {
    ...createDeviceServices(devConfig.apiUrl, { hasMap: true }),
    passkeys: null,
    presentNotification: presentAlert,
  };
}
