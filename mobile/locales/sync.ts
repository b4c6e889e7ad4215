import { defineTexts } from './texts';

export const sync = defineTexts({
  en: {
    offline: 'Offline',
    conflict: 'Someone else also changed “{{name}}”.',
    overwritten: 'Your edit replaced: {{values}}',
    refused: '“{{name}}” was not saved. {{reason}}',
    storageFailed:
      'This device could not store your data. Free some space, and keep the app open until your edits are sent.',
  },
  hr: {
    offline: 'Nema veze',
    conflict: 'Netko je drugi također promijenio „{{name}}”.',
    overwritten: 'Vaša je izmjena zamijenila: {{values}}',
    refused: '„{{name}}” nije spremljeno. {{reason}}',
    storageFailed:
      'Uređaj nije mogao spremiti podatke. Oslobodite prostor i ostavite aplikaciju otvorenom dok se izmjene ne pošalju.',
  },
});
