import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { ApiFailure } from '@/services/core/api';
import { openCompany } from '@/test/harness';
import { newId } from '@/utils/ids';

import { DocScreen } from './DocScreen';

const PROJECT = '00000000-0000-4000-8000-000000000001';

async function showIssue(role = 'warehouse', overrides = {}) {
  const company = await openCompany(role as any);
  const put = (resource, values) => company.api.put(resource, { id: newId(), ...values });
  const lines = [{ material_id: put('materials', { name: 'Cement', unit: 'kg' }).id, quantity: '8' }];
  const store_from = put('stores', { name: 'Glavno' }).id;
  const doc = put('stock-docs', { kind: 'issue', date: '2025-03-10', store_from, lines, ...overrides });
  await company.sync();
  company.show(<DocScreen id={doc.id} />);
  return { ...company, status: () => company.api.rows('stock-docs')[0].status };
}

// The phone's own dialog asks first, and is answered with its last button.
jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons.at(-1).onPress());

const postButton = () => screen.getByRole('button', { name: /Post$/ });
const post = () => act(async () => void fireEvent.press(postButton()));

test('without a connection Post says so, and nothing waits to be sent', async () => {
  const { api, sync, status } = await showIssue();
  api.offline = true;
  await post();
  expect(await screen.findByText('Connection required')).toBeTruthy();
  api.offline = false;
  await sync();
  expect(status()).toBe('draft');
  await post();
  expect(await screen.findByText('Posted')).toBeTruthy();
  expect(screen.queryByText('Connection required')).toBeNull();
});

test("a refusal shows the server's message and figures, and the draft stays", async () => {
  const { api, status } = await showIssue();
  const details = [{ field: 'lines', message: '5.00 kg in stock, 8.00 kg needed.' }];
  api.refusal = new ApiFailure(409, 'insufficient_stock', 'Insufficient stock: Cement', details);
  await post();
  expect(await screen.findByText(/Insufficient stock: Cement\s+5.00 kg in stock/)).toBeTruthy();
  expect(status()).toBe('draft');
});

test('while a slow server answers, Post cannot be pressed again', async () => {
  const { api } = await showIssue();
  const posting = jest.spyOn(api, 'post');
  let answer;
  api.delay = new Promise((resolve) => (answer = resolve));
  await post();
  expect(postButton()).toBeDisabled();
  await act(async () => answer());
  expect(await screen.findByText('Posted')).toBeTruthy();
  expect(posting).toHaveBeenCalledTimes(1);
});

test('a Post whose answer was lost shows as posted on reconnecting', async () => {
  const { api, sync } = await showIssue();
  const arrive = api.post.bind(api);
  api.post = async (id) => {
    await arrive(id);
    api.offline = true;
    return arrive(id);
  };
  await post();
  await screen.findByText('Connection required');
  api.offline = false;
  await sync();
  expect(screen.getByText('Posted')).toBeTruthy();
  expect(screen.queryByText('Connection required')).toBeNull();
});

test.each([
  ['warehouse', {}, ['Post']],
  ['warehouse', { status: 'posted' }, ['Reverse']],
  ['warehouse', { status: 'posted', reversed_by_id: 'counter' }, []],
  ['site', {}, []],
  ['site', { project_id: PROJECT }, ['Post']],
  ['site', { project_id: PROJECT, status: 'posted' }, []],
  ['estimator', {}, []],
])('the %s under an issue with %j is offered %j', async (role, overrides, buttons) => {
  await showIssue(role, overrides);
  expect(['Post', 'Reverse'].filter((label) => screen.queryByText(label))).toEqual(buttons);
});
