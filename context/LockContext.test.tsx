import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { TabBar } from '@/components/frame/TabBar';
import { createNodeDevice } from '@/dev/node';
import { texts } from '@/locales';
import { openBook } from '@/services/book';
import { display } from '@/services/device/display';
import { setPin } from '@/services/lock';
import { saveSettings } from '@/services/settings';

jest.useFakeTimers();

const [pin, recoveryCode] = ['2580', '123456789012'];
const PATIENT = { timeout: 20_000 };
const titled = (text) => screen.findByRole('heading', { name: text.ta }, PATIENT);

let device;

async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', { name }, PATIENT)).at(-1));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function enterPin() {
  for (const key of [...pin, texts.lock.unlock.ta]) await press(key);
}

const leaveFor = (minutes) =>
  act(async () => {
    device.lifecycle.send('background');
    device.clock.advance(minutes * 60_000);
    device.lifecycle.send('active');
  });

beforeEach(async () => {
  device = { ...createNodeDevice({ now: '2027-01-20T09:41:00' }), display };
  const book = await openBook(device);
  await saveSettings(book, { setUp: true });
  await setPin(book, { pin, recoveryCode });
  await book.close();
  render(<App device={device} />);
  await titled(texts.lock.locked);
});
afterEach(() => device.removeFolder());

test('a "Delete all data" left waiting for the PIN is not set off by the next unlocking', async () => {
  const remove = jest.spyOn(device.storage, 'remove');
  await enterPin();
  await screen.findByLabelText(texts.home.quickAdd.ta, {}, PATIENT);
  await act(async () => screen.UNSAFE_getByType(TabBar).props.navigation.navigate('Settings'));
  for (const button of ['wipe', 'wipe', 'wipeNow']) await press(texts.settings[button].ta);
  await titled(texts.settings.wipe);

  await leaveFor(3);
  await titled(texts.lock.locked);
  await enterPin();
  await screen.findByRole('button', { name: texts.settings.wipe.ta }, PATIENT);
  expect(remove).not.toHaveBeenCalled();
});

test('a recovery code lets nobody choose the PIN after an absence', async () => {
  await press(texts.lock.forgot.ta);
  fireEvent.changeText(screen.getByLabelText(texts.lock.recoveryCode.ta), recoveryCode);
  await press(texts.common.next.ta);
  await titled(texts.lock.newPin);
  await leaveFor(3);
  expect(await titled(texts.lock.locked)).toBeTruthy();
});
