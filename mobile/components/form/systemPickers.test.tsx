import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import '@/locales';
import { onAndroid } from '@/test/phone';

import { DayBox } from './DayBox';
import { SelectBox } from './SelectBox';

afterEach(() => jest.restoreAllMocks());

test("Android's date dialog sets, clears or leaves the day", () => {
  onAndroid();
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onChange = jest.fn();
  render(<DayBox label="Start" value="2026-03-29" onChange={onChange} />);
  fireEvent.press(screen.getByText('29 Mar 2026'));
  const [dialog]: any[] = open.mock.calls[0];
  // The dialog sends a date with every answer.
  for (const type of ['dismissed', 'set', 'neutralButtonPressed'])
    act(() => void dialog.onChange({ type }, new Date(2026, 3, 1, 0, 30)));
  expect(onChange.mock.calls).toEqual([['2026-04-01'], [null]]);
});

test('a wheel without a value does not rest on its first option', () => {
  render(
    <SelectBox label="Code" value="" options={[{ value: 'MTR', label: 'metre' }]} onChange={() => {}} />,
  );
  fireEvent.press(screen.getByRole('button'));
  const items = screen.UNSAFE_getByType(Picker).props.children.flat();
  expect(items.map(({ props }) => props.value)).toEqual(['', 'MTR']);
});
