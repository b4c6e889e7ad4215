import { expect, test } from 'vitest';

import { parseRichText } from './rich-text';
import { toggleMark } from './rich-text-marks';

test('reads headings, bullets and emphasis', () => {
  expect(parseRichText('# Beton\n\n- **C25/30** i *XC2*')).toMatchObject([
    { kind: 'heading', spans: [{ text: 'Beton' }] },
    {
      kind: 'bullet',
      spans: [{ text: 'C25/30', bold: true, italic: false }, { text: ' i ' }, { text: 'XC2', italic: true }],
    },
  ]);
});

test.each(['<b>ploča</b>', 'blok 20*30*40', '2 * 3 * 4', '**otvoreno'])('%s stays as typed', (text) => {
  expect(parseRichText(text)).toEqual([{ kind: 'paragraph', spans: [{ text, bold: false, italic: false }] }]);
});

/** Brackets stand around the selection. */
const selecting = (text: string) => ({
  source: text.replace(/[[\]]/g, ''),
  selection: { start: text.indexOf('['), end: text.indexOf(']') - 1 },
});

test.each([
  ['če[]lik B500', 'bold', '**čelik** B500'],
  ['[čelik ]B500', 'italic', '*čelik* B500'],
  ['**če[]lik B500** S', 'bold', 'čelik B500 S'],
  ['**[čelik]**', 'italic', '***čelik***'],
  ['***[čelik]***', 'bold', '*čelik*'],
  ['[a *b*, c]', 'bold', '**a** ***b***, **c**'],
  ['[- a\n- **b**]', 'bold', '- **a**\n- **b**'],
  ['blok 20*3[]0*40', 'bold', 'blok **20*30*40**'],
  ['[a\nb]\nc', 'bullet', '- a\n- b\nc'],
  ['# a[]', 'heading', 'a'],
  ['[]', 'bullet', '- '],
] as const)('%j with %s gives %j', (text, mark, expected) => {
  expect(toggleMark(selecting(text), mark).source).toBe(expected);
});

test.each(['bold', 'italic', 'heading', 'bullet'] as const)('a second press takes %s off again', (mark) => {
  for (const text of ['Beton [C25/30, XC2] u oplati', 'pr[vi red\ndru]gi red', 'blok 20*[]30*40']) {
    const once = toggleMark(selecting(text), mark);
    expect(parseRichText(once.source)).not.toEqual(parseRichText(selecting(text).source));
    expect(toggleMark(once, mark).source).toBe(selecting(text).source);
  }
});
