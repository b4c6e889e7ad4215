export const sheetsRefusals = {
  file_missing: {
    status: 422,
    en: 'Send the file as the multipart field “file”.',
    hr: 'Datoteku pošaljite u polju „file” višedijelnog zahtjeva.',
  },
  file_empty: { status: 422, en: 'The file is empty.', hr: 'Datoteka je prazna.' },
  spreadsheet_too_large: {
    status: 413,
    en: 'The file is larger than {max} MB. Remove its pictures, or split it.',
    hr: 'Datoteka je veća od {max} MB. Uklonite slike iz nje ili je podijelite.',
  },
  spreadsheet_unpacks_too_large: {
    status: 413,
    en: 'The workbook is larger than {max} MB once unpacked. Copy the sheets that you need to a new one.',
    hr: 'Raspakirana radna knjiga veća je od {max} MB. Kopirajte potrebne listove u novu.',
  },
  spreadsheet_too_heavy: {
    status: 413,
    en: 'Reading the workbook takes too much time or memory. Copy the sheets that you need to a new one.',
    hr: 'Čitanje radne knjige traži previše vremena ili memorije. Kopirajte potrebne listove u novu.',
  },
  export_too_heavy: {
    status: 413,
    en: 'There is too much text for one workbook.',
    hr: 'Previše je teksta za jednu radnu knjigu.',
  },
  spreadsheet_encrypted: {
    status: 422,
    en: 'The workbook is encrypted with a password. Save it without one and try again.',
    hr: 'Radna knjiga zaštićena je lozinkom. Spremite je bez lozinke i pokušajte ponovno.',
  },
  spreadsheet_damaged: {
    status: 422,
    en: 'The file is damaged or incomplete. Open it in your spreadsheet program and save it again.',
    hr: 'Datoteka je oštećena ili nepotpuna. Otvorite je u tabličnom programu i ponovno spremite.',
  },
  not_a_spreadsheet: {
    status: 422,
    en: 'This file is not a spreadsheet. Choose an .xlsx, .xls or .csv file.',
    hr: 'Ova datoteka nije tablica. Odaberite datoteku .xlsx, .xls ili .csv.',
  },
  quote_not_closed: {
    status: 422,
    en: 'A quotation mark in row {row} is never closed, so the text may be cut short.',
    hr: 'Navodnik u retku {row} nije zatvoren pa je tekst možda nepotpun.',
  },
  invalid_column: {
    status: 422,
    en: 'Name a column by its letter, such as B.',
    hr: 'Stupac navedite slovom, npr. B.',
  },
  invalid_mapping: { status: 422, en: 'This is not valid JSON.', hr: 'Ovo nije ispravan JSON.' },
  sheet_missing: {
    status: 422,
    en: 'The workbook has no sheet “{sheet}”. Its sheets are: {sheets}.',
    hr: 'U radnoj knjizi nema lista „{sheet}”. Listovi su: {sheets}.',
  },
  nothing_to_import: {
    status: 422,
    en: 'No items were found. Check the chosen sheets and columns.',
    hr: 'Nije pronađena nijedna stavka. Provjerite odabrane listove i stupce.',
  },
  ambiguous_figure: {
    status: 422,
    en: '“{value}” in row {row} of sheet “{sheet}” is ambiguous: its mark may stand for decimals or thousands. Choose the decimal mark.',
    hr: '„{value}” u retku {row} lista „{sheet}” nije jednoznačno: znak može odvajati decimale ili tisućice. Odaberite decimalni znak.',
  },
  too_many_imported_rows: {
    status: 422,
    en: 'The chosen sheets have {count} rows, and one import takes at most {max}. Import them in parts.',
    hr: 'Broj redaka na odabranim listovima je {count}, a jedan uvoz prima najviše {max}. Uvezite ih u dijelovima.',
  },
  too_many_text_rows: {
    status: 422,
    en: 'The file has more than {max} rows. Import it in parts.',
    hr: 'Datoteka ima više od {max} redaka. Uvezite je u dijelovima.',
  },
  imported_text_too_long: {
    status: 422,
    en: 'The text that starts in row {row} of sheet “{sheet}” has more than {max} characters.',
    hr: 'Tekst koji počinje u retku {row} lista „{sheet}” ima više od {max} znakova.',
  },
} as const;

/** Why a row was rejected or skipped, or what to check in an imported one. */
export const ROW_REASONS = {
  quantity_not_numeric: {
    en: 'The quantity “{value}” is not a number.',
    hr: 'Količina „{value}” nije broj.',
  },
  formula_not_calculated: {
    en: 'The formula {value} has no saved result. Open the file in your spreadsheet program and save it.',
    hr: 'Formula {value} nema spremljen rezultat. Otvorite datoteku u tabličnom programu i spremite je.',
  },
  figure_too_large: { en: 'The number {value} is too large.', hr: 'Broj {value} je prevelik.' },
  no_text: { en: 'The row has no text.', hr: 'Redak nema teksta.' },
  header: { en: 'Column headings', hr: 'Zaglavlje stupaca' },
  column_numbers: { en: 'Column numbers', hr: 'Brojevi stupaca' },
  above_header: { en: 'Title above the header', hr: 'Naslov iznad zaglavlja' },
  page_heading: { en: 'Heading of a printed page', hr: 'Zaglavlje stranice' },
  subtotal: { en: 'Subtotal or total', hr: 'Međuzbroj ili zbroj' },
  recap: { en: 'Recap', hr: 'Rekapitulacija' },
  footer: { en: 'Text after the last total', hr: 'Tekst iza posljednjeg zbroja' },
  sheet_left_out: { en: 'The whole sheet was left out.', hr: 'Cijeli je list izostavljen.' },
  column_left_out: { en: 'Column {value} was not imported.', hr: 'Stupac {value} nije uvezen.' },
  not_an_item: { en: 'Text that belongs to no item', hr: 'Tekst koji ne pripada nijednoj stavci' },
  repeated_item: { en: 'The same item as in row {value}', hr: 'Ista stavka kao u retku {value}' },
  no_quantity: {
    en: 'It has a unit but no quantity, so the quantity is 0.',
    hr: 'Ima jedinicu mjere, ali ne i količinu, pa je količina 0.',
  },
  price_not_numeric: {
    en: 'The price “{value}” is not a number, so the item has no price.',
    hr: 'Cijena „{value}” nije broj pa je stavka bez cijene.',
  },
  amount_without_quantity: {
    en: 'Its amount of {value} is not counted, because it has no unit or quantity.',
    hr: 'Iznos {value} nije uračunat jer redak nema jedinicu mjere ni količinu.',
  },
  amount_differs: {
    en: "The sheet's amount of {value} is not the quantity times the price, which is what counts here.",
    hr: 'Iznos {value} iz tablice nije umnožak količine i cijene, a ovdje se računa taj umnožak.',
  },
  prices_in_kuna: {
    en: 'The prices are in kuna. They were taken as written, and count as euro.',
    hr: 'Cijene su u kunama. Preuzete su kako pišu i računaju se kao euri.',
  },
  quantity_rounded: {
    en: 'The quantity {value} was rounded to 3 decimals.',
    hr: 'Količina {value} zaokružena je na 3 decimale.',
  },
  price_rounded: {
    en: 'The price {value} was rounded to 2 decimals.',
    hr: 'Cijena {value} zaokružena je na 2 decimale.',
  },
} as const;

export type RowReason = keyof typeof ROW_REASONS;

/** The title of the section that takes conditions which stand outside every other. */
export const CONDITIONS_TITLE = { en: 'General conditions', hr: 'Opći uvjeti' } as const;

/** What an exported workbook says. The reader must know each column's heading. */
export const EXPORT_TEXTS = {
  en: {
    bill: 'Bill of quantities',
    recap: 'Recap',
    library: 'Library',
    number: 'No.',
    code: 'Code',
    category: 'Category',
    shortText: 'Short text',
    description: 'Description',
    unit: 'Unit',
    quantity: 'Quantity',
    unitPrice: 'Unit price (€)',
    amount: 'Amount (€)',
    section: 'Section',
    looseItems: 'Items outside sections',
    total: 'Total',
    grandTotal: 'Grand total without VAT',
  },
  hr: {
    bill: 'Troškovnik',
    recap: 'Rekapitulacija',
    library: 'Knjižnica',
    number: 'R. br.',
    code: 'Šifra',
    category: 'Kategorija',
    shortText: 'Kratki opis',
    description: 'Opis stavke',
    unit: 'Jed. mj.',
    quantity: 'Količina',
    unitPrice: 'Jed. cijena (€)',
    amount: 'Iznos (€)',
    section: 'Grupa radova',
    looseItems: 'Stavke izvan grupa',
    total: 'Ukupno',
    grandTotal: 'Sveukupno bez PDV-a',
  },
} as const;
