import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import { Platform, Share } from 'react-native';
import * as Passkeys from 'react-native-passkeys';
import createConfig from '../app.config';
import { TEST_BUILD_SETTINGS } from '../test/buildSettings';
import { createNativeServices } from '.';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-image-picker');
jest.mock('expo-location');

const services = createNativeServices(TEST_BUILD_SETTINGS);

function createConfigWith(environment) {
  const replacement = jest.replaceProperty(process, 'env', environment);
  try {
    return createConfig();
  } finally {
    replacement.restore();
  }
}

beforeEach(() => jest.clearAllMocks());

describe('the app config', () => {
  test('lists the Android package among the schemes, for Google’s redirect', () => {
    const config = createConfigWith({ APP_ID: 'com.example.golf' });
    expect(config.android.package).toBe('com.example.golf');
    expect(config.scheme).toContain('com.example.golf');
  });

  test('associates the app with the API’s host, for passkeys', () => {
    const config = createConfigWith({ API_URL: 'https://api.example.com/' });
    expect(config.ios.associatedDomains).toEqual(['webcredentials:api.example.com']);
  });

  test('names API_URL when it is not https', () => {
    expect(() => createConfigWith({ API_URL: 'http://api.example.com' })).toThrow('API_URL');
  });
});

describe('a build without keys', () => {
  const settings = { ...createConfigWith({}).extra.buildSettings, hasFirebase: false };

  test('has a map on iOS only', () => {
    expect(createNativeServices(settings).MapView !== null).toBe(Platform.OS === 'ios');
  });

  test('has no Google sign-in', () => {
    expect(createNativeServices(settings).googleSignIn).toBeNull();
  });

  test('does not start Crashlytics', () => {
    createNativeServices(settings);
    expect(getCrashlytics).not.toHaveBeenCalled();
  });
});

describe('a crash report', () => {
  function reportError(error) {
    createNativeServices({ ...TEST_BUILD_SETTINGS, hasFirebase: true }).crashReporter.recordError(
      error,
    );
    return recordError.mock.lastCall[1];
  }

  test('holds no address, URL query or id', () => {
    const report = reportError(
      new TypeError('ann@example.com /ws?token=secret 3f2a9c1e-0b4d-4e8f-9a6b-1c2d3e4f5a6b'),
    );
    expect(report).toMatchObject({
      name: 'TypeError',
      message: '[redacted] /ws[redacted] [redacted]',
    });
    expect(report.stack).not.toMatch(/ann@|secret|3f2a/);
  });

  test('holds nothing of a thrown value that is not an Error', () => {
    expect(reportError({ displayName: 'Ann' }).message).toBe('A value of type object was thrown');
  });
});

describe('passkeys', () => {
  test('are off on a device that does not support them', () => {
    Passkeys.isSupported.mockReturnValueOnce(false);
    expect(createNativeServices(TEST_BUILD_SETTINGS).passkeys).toBeNull();
  });

  test('resolve to null when the prompt is cancelled', async () => {
    const error = Platform.select({
      ios: { code: 'ERR_USER_CANCELLED', message: 'The operation couldn’t be completed.' },
      android: { code: 'Passkey Get', message: 'UserCancelled' },
    });
    Passkeys.get.mockRejectedValue(error);
    expect(await services.passkeys.getCredential({})).toBeNull();
  });

  test('reject on any other failure', async () => {
    Passkeys.create.mockRejectedValue(new Error('NotConfigured'));
    await expect(services.passkeys.createCredential({})).rejects.toThrow('NotConfigured');
  });
});

test('a shared link reaches Android, which reads only the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await services.shareSheet.share({
    title: 'Passport',
    message: 'My golf',
    url: 'https://marram.test/p',
  });
  expect(share.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { message: 'My golf', url: 'https://marram.test/p' },
      android: { message: 'My golf\nhttps://marram.test/p' },
    }),
  );
});

describe('the photo picker', () => {
  test('gives a photo without metadata the name and type that an upload needs', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a', fileName: null }] });
    const photo = await services.photoPicker.pickPhoto();
    expect(photo.file).toEqual({ uri: 'file:///a', name: 'photo.jpg', type: 'image/jpeg' });
  });

  test('resolves to null when it is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await services.photoPicker.pickPhoto()).toBeNull();
  });
});

describe('the locator', () => {
  test('resolves to null when permission is denied', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await services.locator.getPosition()).toBeNull();
  });

  test('falls back to an old fix when no new one arrives', async () => {
    jest.useFakeTimers();
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    Location.getLastKnownPositionAsync.mockImplementation(async (options) =>
      options?.maxAge ? null : { coords: { latitude: 56, longitude: -3 } },
    );
    const position = services.locator.getPosition();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await position).toEqual({ lat: 56, lng: -3 });
  });
});

test('the date picker shows and reports dates of the device’s calendar', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = jest.fn();
  render(<services.DatePicker label="Date played" value="2027-05-15" onChange={onChange} />);
  if (Platform.OS === 'android')
    fireEvent.press(screen.getByLabelText('Date played, Sat 15 May 2027'));
  const picker = openDialog.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;

  expect(picker.value).toEqual(new Date(2027, 4, 15));
  picker.onValueChange({}, new Date(2027, 4, 9, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-05-09');
});
