import { expect, test } from 'vitest';

import { applyMark, parseRichText } from './rich-text';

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

test('marks the word at the caret, the selection, or whole lines', () => {
  expect(applyMark('čelik B500', { start: 2, end: 2 }, 'bold')).toBe('**čelik** B500');
  expect(applyMark('čelik B500', { start: 0, end: 6 }, 'italic')).toBe('*čelik* B500');
  expect(applyMark('a\nb\nc', { start: 0, end: 3 }, 'bullet')).toBe('- a\n- b\nc');
  expect(applyMark('# a', { start: 3, end: 3 }, 'heading')).toBe('a');
});
