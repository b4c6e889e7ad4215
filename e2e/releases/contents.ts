import type { ApiUser } from '../../server/test/api-user';

/** Every row, file and e-invoice of the user's company, as the API gives them. */
export async function contentsOf(user: ApiUser, resources: string[]) {
  const files = {};
  const paths = [
    ...(await user.list('documents')).map(({ file_path }) => file_path),
    ...(await user.list('invoices'))
      .filter(({ number }) => number)
      .map(({ id }) => `/invoices/${id}/einvoice`),
  ];
  for (const path of paths) files[path] = String(await user.ok('GET', path));
  const rows = {};
  for (const resource of resources) rows[resource] = await user.list(resource);
  return { files, rows };
}
