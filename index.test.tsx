import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { sandbox } from '@/dev/native/fileSystem';

// Waiting then moves the clock, however slow the machine, and the store's cache timers end with the test.
jest.useFakeTimers();

const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));

function rootComponent() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  const [, provide] = register.mock.calls.findLast(([name]) => name === 'main');
  return provide();
}

const Root = rootComponent();

test('the phone entry finishes first run, saves ₹250 encrypted, and shows it after a restart', async () => {
  const errors = jest.spyOn(console, 'error');
  render(<Root />);
  await press('அடுத்து');
  await screen.findByRole('radio', { name: /INR/ });
  await press('அடுத்து');
  await press('பிறகு பார்க்கலாம்');
  await screen.findByText('விவசாயம் உண்டா?');
  await press('அடுத்து');
  await press('தொடங்கு');

  await press('புதிதாக எழுது');
  await press('செலவு');
  await fireEventAsync.changeText(await screen.findByLabelText('தொகை'), '250');
  await press('மளிகை', 'radio');
  await press('சேமி');
  await screen.findByText('சேமித்தாயிற்று');

  screen.unmount();
  render(<Root />);
  await press('பணம்', 'tab');
  expect(await screen.findByRole('button', { name: /மளிகை/ })).toHaveTextContent(/−₹250/);
  screen.unmount();

  const folder = join(sandbox, 'documents', 'SQLite');
  const stored = Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));
  expect(stored.length).toBeGreaterThan(0);
  expect(['SQLite format', 'மளிகை'].filter((text) => stored.includes(text))).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
});
