import { renderHook } from '@testing-library/react-native';

import { DeviceContext } from '@/context/DeviceContext';

import { useKeepAwake } from './useKeepAwake';

test('the screen stays on until the last of two overlapping jobs ends', () => {
  const keepAwake = jest.fn(async () => {});
  const wrapper = ({ children }) => <DeviceContext value={{ lifecycle: { keepAwake } }}>{children}</DeviceContext>;
  const [backup, sync] = [renderHook(useKeepAwake, { wrapper }), renderHook(useKeepAwake, { wrapper })];
  backup.unmount();
  expect(keepAwake).toHaveBeenLastCalledWith(true);
  sync.unmount();
  expect(keepAwake).toHaveBeenLastCalledWith(false);
});
