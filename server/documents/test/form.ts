export function documentForm(
  fields: Record<string, string>,
  { name = 'Ugovor.pdf', type = 'application/pdf', content = '%PDF' as string | Buffer } = {},
) {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  return form;
}
