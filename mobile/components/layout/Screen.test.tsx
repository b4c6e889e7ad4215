import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { keyboardEvent, onAndroid } from '@/test/phone';

import { AboveKeyboard } from './AboveKeyboard';
import { Screen } from './Screen';

afterEach(() => {
  keyboardEvent('keyboardDidHide', 0);
  jest.restoreAllMocks();
});

function laidOut(y: number, height: number) {
  const frame = screen.getByTestId('above-keyboard');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { y, height } } });
  return frame;
}

test('a screen ends at the keyboard, and has its whole height again afterwards', () => {
  render(<Screen title="Bill" />);
  const frame = laidOut(24, 728);
  keyboardEvent('keyboardDidShow', 500);
  expect(frame).toHaveStyle({ paddingBottom: 252 });
  // Android reports the height between its bars as the top of a closed keyboard.
  keyboardEvent('keyboardDidHide', 728);
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test('content that opens under a keyboard rises, by all but the room of the home bar', () => {
  render(<Screen title="Earlier" />);
  keyboardEvent('keyboardWillShow', 508);
  render(<AboveKeyboard spare={34}>{null}</AboveKeyboard>);
  expect(laidOut(0, 844)).toHaveStyle({ paddingBottom: 302 });
});

test("Android's back button does what the arrow does, on the screen in front only", () => {
  onAndroid();
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  const navigation: any = { isFocused: () => false };
  render(
    <NavigationContext value={navigation}>
      <Screen title="Import" onBack={onBack} />
      <Screen title="Left to the navigator" />
    </NavigationContext>,
  );
  const pressBack = () => listen.mock.calls.map(([, handler]) => handler());
  expect(pressBack()).toEqual([false]);
  navigation.isFocused = () => true;
  expect(pressBack()).toEqual([true]);
  expect(onBack).toHaveBeenCalledTimes(1);
});
