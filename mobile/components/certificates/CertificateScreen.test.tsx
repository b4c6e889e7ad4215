import { fireEvent, screen } from '@testing-library/react-native';

import { openCompany } from '@/test/harness';
import { newId } from '@/utils/ids';

import { CertificateScreen } from './CertificateScreen';

async function showCertificate(role, status) {
  const company = await openCompany(role);
  const put = (resource, values) =>
    company.api.put(resource, { id: newId(), project_id: company.project.id, ...values });
  const boq_id = put('boqs', { title: 'Troškovnik' }).id;
  const [digging, gravel] = ['Iskop', 'Nasip'].map((short_text, position) =>
    put('boq-nodes', { boq_id, short_text, position, quantity: '16', unit_price: '2.00' }),
  );
  put('log-entries', { node_id: digging.id, date: '2025-01-10', quantity: '18' });
  const row = put('certificates', {
    boq_id,
    number: 1,
    status,
    period_from: '2025-01-01',
    period_to: '2025-01-31',
  });
  await company.sync();
  company.show(<CertificateScreen row={row} />);
  return { ...company, boq_id, digging, gravel };
}

test('a draft lists the measured items, and on request the rest', async () => {
  await showCertificate('estimator', 'draft');
  expect(screen.getByText('Extra work')).toBeTruthy();
  expect(screen.queryByText('2. Nasip')).toBeNull();
  fireEvent.press(screen.getByLabelText('Filters'));
  fireEvent.press(screen.getByText('All items'));
  expect(screen.getByText('2. Nasip')).toBeTruthy();
});

test.each([
  ['estimator', 'draft', ['Approve']],
  ['site', 'draft', []],
  ['accountant', 'draft', []],
  ['estimator', 'approved', []],
  ['accountant', 'approved', ['Create invoice']],
])('the %s sees under a certificate that is %s: %j', async (role, status, buttons) => {
  await showCertificate(role, status);
  expect(['Approve', 'Create invoice'].filter((label) => screen.queryByText(label))).toEqual(buttons);
});

test('the device itself refuses a new price for a certified item', async () => {
  const { workspace, boq_id, digging, gravel } = await showCertificate('admin', 'approved');
  screen.unmount();
  const reprice = ({ id }) =>
    workspace.editBoq(boq_id, [{ type: 'update', id, fields: { unit_price: '3' } }]);
  expect(() => reprice(digging)).toThrow('“Iskop” is in an approved certificate');
  reprice(gravel);
  expect(workspace.store.table('boq-nodes').get(gravel.id).unit_price).toBe('3.00');
});
