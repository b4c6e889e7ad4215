import { REFUSALS } from '@cbq/domain/locales';

import { TEXTS } from '.';

const placeholders = (text: string) => [...new Set(text.match(/\{+[\w, ]+\}+/g))].sort();

test.each(Object.entries(TEXTS))(
  '%s has the same placeholders in both languages, and all Croatian plurals',
  (_name, { en, hr }) => {
    for (const [key, text] of Object.entries(en)) {
      expect([key, placeholders(hr[key])]).toEqual([key, placeholders(text as string)]);
      if (key.endsWith('_one')) expect(Object.keys(hr)).toContain(key.replace(/one$/, 'few'));
    }
  },
);

test('refusals have the same placeholders in both languages', () => {
  for (const [code, { en, hr }] of Object.entries(REFUSALS))
    expect([code, placeholders(hr)]).toEqual([code, placeholders(en)]);
});
