import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { openCompany } from '@/test/harness';
import { onAndroid } from '@/test/phone';
import { newId } from '@/utils/ids';

import { LibraryPicker } from './LibraryPicker';

afterEach(() => jest.restoreAllMocks());

test('on Android, the keypad replaces the keyboard, and Next selects the search', async () => {
  onAndroid();
  const setSelection = jest.fn();
  Object.assign(TextInput.prototype, { setSelection });
  const { api, project, show, sync } = await openCompany();
  const bill = api.put('boqs', { id: newId(), project_id: project.id, title: 'Troškovnik' });
  api.put('library-items', { id: newId(), short_text: 'Beton temelja', unit: 'm3', default_price: '120.00' });
  await sync();
  show(<LibraryPicker boqId={bill.id} onClose={() => {}} onInserted={() => {}} />);

  const search = screen.getByPlaceholderText(/search/i);
  // With it, Android would select the first letter as the Clear button appears.
  expect(search.props.selectTextOnFocus).toBe(false);
  fireEvent.changeText(search, 'beton');
  const result = await screen.findByTestId('result');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent.press(result);
  expect(dismiss).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByText('3'));
  expect(screen.getByTestId('line-amount')).toHaveTextContent('€360.00');
  fireEvent.press(screen.getByText('Next'));
  expect(jest.mocked(TextInput.prototype.focus)).toHaveBeenCalled();
  fireEvent(search, 'focus');
  expect(setSelection).toHaveBeenCalledWith(0, 5);
});
