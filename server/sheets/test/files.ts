import * as XLSX from '@e965/xlsx';

type Rows = unknown[][];

export function workbookOf(
  sheets: Record<string, Rows>,
  bookType: XLSX.BookType = 'xlsx',
  adjust?: (book: XLSX.WorkBook) => void,
): Buffer {
  const book = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows), name);
  adjust?.(book);
  return XLSX.write(book, { type: 'buffer', bookType, compression: true, bookSST: true });
}

export function formOf(file: Uint8Array | string, fields: Record<string, unknown> = {}): FormData {
  const form = new FormData();
  form.set('file', new Blob([file as string]), 'upload');
  for (const [name, value] of Object.entries(fields))
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  return form;
}
