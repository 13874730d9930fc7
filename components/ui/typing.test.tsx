import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { DeviceContext } from '@/context/DeviceContext';

import { Field } from './Field';
import { InheritedKeyboard } from './InheritedKeyboard';

const keyboard = (event) => act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 280 } }));

test.each(['keyboardDidShow', 'keyboardDidHide'])('a keyboard that was already up has room until %s', (event) => {
  keyboard('keyboardDidHide');
  expect(Keyboard.isVisible()).toBe(false);
  keyboard('keyboardDidShow');
  render(<InheritedKeyboard />);
  expect(screen.getByTestId('keyboard-room')).toHaveStyle({ height: 280 });
  keyboard(event);
  expect(screen.toJSON()).toBeNull();
});

test('a box that selects its text on focus never does so in mid-typing', () => {
  render(
    <DeviceContext value={{ display: {} }}>
      <Field label="Litres" selectTextOnFocus />
    </DeviceContext>,
  );
  const selects = ['focus', 'change', 'blur'].map((event) => {
    fireEvent(screen.getByLabelText('Litres'), event);
    return screen.getByLabelText('Litres').props.selectTextOnFocus;
  });
  expect(selects).toEqual([true, false, true]);
});

test("a name is not corrected on iOS, and keeps Android's suggestions", () => {
  render(
    <DeviceContext value={{ display: {} }}>
      <Field label="Name" asTyped />
    </DeviceContext>,
  );
  expect(screen.getByLabelText('Name').props.autoCorrect).toBe(Platform.OS === 'ios' ? false : undefined);
});
