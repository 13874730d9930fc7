import { ExpoLocation } from '@/dev/native/dialogs';

import { locator } from './locator';

const allow = () => jest.spyOn(ExpoLocation, 'requestForegroundPermissionsAsync').mockResolvedValue({ granted: true });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('reports a refusal', async () => {
  expect(await locator.getPosition()).toBe('denied');
});

test('asks the satellites without urging network location on', async () => {
  allow();
  const fix = jest
    .spyOn(ExpoLocation, 'getCurrentPositionAsync')
    .mockResolvedValue({ coords: { latitude: 9.93, longitude: 78.12 } });
  expect(await locator.getPosition()).toEqual({ lat: 9.93, lon: 78.12 });
  expect(fix).toHaveBeenCalledWith({ accuracy: 4, mayShowUserSettingsDialog: false });
});

test('gives up after 30 seconds, or at once when location is switched off', async () => {
  allow();
  const waiting = locator.getPosition();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await waiting).toBe('timedOut');

  jest.spyOn(ExpoLocation, 'getCurrentPositionAsync').mockRejectedValue(new Error('Location is unavailable'));
  expect(await locator.getPosition()).toBe('timedOut');
});
