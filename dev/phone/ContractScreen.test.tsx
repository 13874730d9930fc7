import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { createPhone } from '@/services/device';

import { ContractScreen } from './ContractScreen';

const PATIENT = { timeout: 30_000 };
const press = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name: new RegExp(`^${name}$`, 'i') }, PATIENT));

test("a check passes or fails by the user's answer, and a stuck one does not stop the rest", async () => {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  const titles = [
    'closing the file picker is no error',
    'the share sheet offers a PDF under its name',
    'the print dialog shows the page, and closing it is no error',
  ];
  render(<ContractScreen device={createPhone()} titles={titles} />);
  await press('Run the checks');
  await screen.findByText('Close the file picker without choosing.', {}, PATIENT);
  await press('This check is stuck');
  await screen.findByText('Look at what opens, then close it.', {}, PATIENT);
  for (const name of ['Go', 'No', 'Go', 'Yes']) await press(name);
  await screen.findByText('1 passed, 2 failed, 0 skipped', {}, PATIENT);
  expect(log.mock.calls.map(([line]) => line.split(':')[0])).toEqual(['failed', 'failed', 'passed']);
});
