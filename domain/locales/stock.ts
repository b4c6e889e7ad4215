export const stockRefusals = {
  insufficient_stock: {
    status: 409,
    en: 'Insufficient stock: {material}',
    hr: 'Nedovoljna zaliha: {material}',
  },
  sole_stock_shortfall: {
    status: 409,
    en: '{available} {unit} in stock, {needed} {unit} needed.',
    hr: 'Na zalihi {available} {unit}, potrebno {needed} {unit}.',
  },
  stock_shortfall: {
    status: 409,
    en: '{material}: {available} {unit} in stock, {needed} {unit} needed.',
    hr: '{material}: na zalihi {available} {unit}, potrebno {needed} {unit}.',
  },
  stock_doc_posted: {
    status: 409,
    en: '{number} is posted. Only a counter-document can reverse it.',
    hr: 'Dokument {number} je proknjižen. Može se poništiti samo protudokumentom.',
  },
  stock_doc_not_posted: {
    status: 409,
    en: 'A draft has moved no stock. Edit or delete it instead.',
    hr: 'Nacrt nije promijenio zalihu. Uredite ga ili izbrišite.',
  },
  stock_doc_reversed: {
    status: 409,
    en: '{number} has already been reversed.',
    hr: 'Dokument {number} već je storniran.',
  },
  stock_doc_is_counter: {
    status: 409,
    en: 'A counter-document cannot be reversed. Post a new document instead.',
    hr: 'Protudokument se ne može stornirati. Proknjižite novi dokument.',
  },
  stock_doc_empty: {
    status: 422,
    en: 'Add at least one line before posting.',
    hr: 'Prije knjiženja dodajte barem jednu stavku.',
  },
  store_from_missing: {
    status: 422,
    en: 'Choose the store that the material leaves.',
    hr: 'Odaberite skladište iz kojeg materijal izlazi.',
  },
  store_to_missing: {
    status: 422,
    en: 'Choose the store that receives the material.',
    hr: 'Odaberite skladište u koje materijal ulazi.',
  },
  same_store: {
    status: 422,
    en: 'A transfer needs two different stores.',
    hr: 'Za međuskladišnicu odaberite dva različita skladišta.',
  },
  item_of_other_project: {
    status: 422,
    en: "A line's item must belong to the document's project.",
    hr: 'Stavka troškovnika mora pripadati projektu dokumenta.',
  },
  negative_price: { status: 422, en: 'A price cannot be negative.', hr: 'Cijena ne može biti negativna.' },
  material_unit_fixed: {
    status: 409,
    en: 'The unit of “{material}” cannot change, because posted documents count it in {unit}.',
    hr: 'Jedinica mjere za „{material}” ne može se promijeniti jer je u proknjiženim dokumentima {unit}.',
  },
} as const;

export const STOCK_TEXTS = {
  en: { materials: 'Materials', stock: 'Stock', store: 'Store', material: 'Material' },
  hr: { materials: 'Materijali', stock: 'Stanje zaliha', store: 'Skladište', material: 'Materijal' },
} as const;
