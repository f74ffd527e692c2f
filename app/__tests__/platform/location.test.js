import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { location } from '../../services/platform/location';

jest.mock('expo-location');

const COORDINATES = { latitude: 19.4326, longitude: -99.1332, accuracy: 20 };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDINATES });
});

afterEach(() => jest.useRealTimers());

test('reads one high-accuracy fix', async () => {
  const fix = await location.readFix();

  expect(fix).toEqual({ lat: 19.4326, lng: -99.1332, accuracyM: 20, mocked: false });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
  });
});

test('passes on the mocked flag', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDINATES, mocked: true });

  await expect(location.readFix()).resolves.toMatchObject({ mocked: true });
});

test('reports that location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(location.readFix()).rejects.toMatchObject({ reason: 'location_disabled' });
});

test('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.readFix()).rejects.toMatchObject({ reason: 'location_denied' });
});

test('reports an approximate permission', async () => {
  const accuracy = Platform.select({ ios: 'reduced', android: 'coarse' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    [Platform.OS]: { accuracy },
  });

  await expect(location.readFix()).rejects.toMatchObject({ reason: 'location_approximate' });
});

test('times out when the request never resolves', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const [outcome] = await Promise.allSettled([location.readFix(), jest.runAllTimersAsync()]);

  expect(outcome.reason).toMatchObject({ reason: 'location_timeout' });
});
