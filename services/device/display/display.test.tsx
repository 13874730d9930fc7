import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { ExpoCamera } from '@/dev/native/dialogs';

import { display } from '.';

// Waiting then moves the clock, however slow the machine.
jest.useFakeTimers();

const { DatePicker, Scanner } = display;
const words = { title: 'தேதி', ok: 'சரி', cancel: 'வேண்டாம்' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['date', '2024-02-29', new Date(2024, 1, 29, 12), '1961-12-31'],
  ['time', '06:05', new Date(2025, 0, 15, 6, 5), '23:59'],
])('the %s picker works in local time, and a new render does not reset it', (mode, value, shown, picked) => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const onPick = jest.fn();
  const chosen = new Date(1961, 11, 31, 23, 59);
  render(<DatePicker {...{ mode, value, words }} onPick={() => {}} onCancel={() => {}} />);
  screen.rerender(<DatePicker {...{ mode, value, words, onPick }} onCancel={() => {}} />);

  const picker = Platform.OS === 'android' ? open.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value).toEqual(shown);
  act(() => void picker.onValueChange({}, chosen));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: words.ok }));

  expect(onPick.mock.calls).toEqual([[picked]]);
  expect(open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  screen.unmount();
});

test('the scanner reports a refused camera', async () => {
  const onDenied = jest.fn();
  render(<Scanner onScan={() => {}} onDenied={onDenied} />);
  await waitFor(() => expect(onDenied).toHaveBeenCalledTimes(1));
});

test('the scanner reports only the first code it sees', async () => {
  jest.spyOn(ExpoCamera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
  const [onScan, onDenied] = [jest.fn(), jest.fn()];
  render(<Scanner {...{ onScan, onDenied }} />);
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  for (const data of ['first', 'first', 'second']) camera.props.onBarcodeScanned({ data });
  expect(onScan.mock.calls).toEqual([['first']]);
  expect(onDenied).not.toHaveBeenCalled();
});
