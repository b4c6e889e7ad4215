import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';

import '@/locales';
import { onAndroid } from '@/test/phone';
import { hideNotice, showNotice } from '@/utils/notices';

import { NoticeHost } from '../ui/NoticeHost';
import { ActionMenu } from './ActionMenu';
import { Overlay } from './Overlay';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const app = (open: boolean) => (
  <>
    <NoticeHost />
    {open && <Overlay label="Sheet" onClose={() => {}} />}
  </>
);
const modal = () => screen.UNSAFE_getByType(Modal);

test('a notice shows over the overlay, and outlives it', () => {
  render(app(true));
  act(() => showNotice('Saved'));
  expect(within(modal()).getByText('Saved')).toBeTruthy();
  screen.rerender(app(false));
  expect(screen.getByText('Saved')).toBeTruthy();
});

test('a notice that has gone does not return when the overlay closes', () => {
  render(app(true));
  act(() => showNotice('Saved'));
  act(hideNotice);
  screen.rerender(app(false));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('on Android, the focused field asks for the keyboard again once the window is shown', () => {
  onAndroid();
  const calls: string[] = [];
  const field: any = { blur: () => calls.push('blur'), focus: () => calls.push('focus') };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(app(true));
  fireEvent(modal(), 'show');
  act(() => jest.advanceTimersByTime(100));
  expect(calls).toEqual(['blur', 'focus']);
});

test('on iOS, a menu acts only once the system has dismissed it', () => {
  const onPress = jest.fn();
  render(<ActionMenu title="Add" actions={[{ label: 'New item', onPress }]} onClose={() => {}} />);
  fireEvent.press(screen.getByText('New item'));
  expect(onPress).not.toHaveBeenCalled();
  act(() => modal().props.onDismiss());
  expect(onPress).toHaveBeenCalledTimes(1);
});
