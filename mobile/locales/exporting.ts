import { defineTexts } from './texts';

export const exporting = defineTexts({
  en: {
    title: 'Export to Excel',
    withPrices: 'With prices',
    withPricesHint: 'The workbook has every row, the totals and a recap.',
    withoutPricesHint: 'Unit prices stay empty. The amounts are calculated as someone fills them in.',
    unpriced: 'Items without a price: {{count, number}}',
    withoutPricesName: '{{name}} (no prices)',
    export: 'Export',
  },
  hr: {
    title: 'Izvoz u Excel',
    withPrices: 'S cijenama',
    withPricesHint: 'Datoteka sadrži sve stavke, zbrojeve i rekapitulaciju.',
    withoutPricesHint: 'Jedinične cijene ostaju prazne. Kad se upišu, iznosi se izračunaju sami.',
    unpriced: 'Stavke bez cijene: {{count, number}}',
    withoutPricesName: '{{name}} (bez cijena)',
    export: 'Izvezi',
  },
});
