/** A build with every key, and without Firebase. */
export const TEST_BUILD_SETTINGS = {
  apiUrl: 'https://api.marram.test',
  appId: 'test.marram.app',
  googleIosClientId: 'ios-client',
  googleAndroidClientId: 'android-client',
  hasAndroidMapsKey: true,
  hasFirebase: false,
};
