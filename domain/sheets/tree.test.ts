import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { flatten } from './entries';
import { HEADER, outline, plan, read, sheetOf } from './test/sheets';

const tree = (...rows: string[]) => outline(read([HEADER, ...rows]).entries);
const CONDITIONS = 'Izvođač je dužan pregledati gradilište prije davanja ponude i uračunati sve troškove. '
  .repeat(3)
  .trim();

describe('items', () => {
  it('joins a title, its text and the closing row', () => {
    const [item] = read([
      HEADER,
      '1.1.|Iskolčenje',
      '|Rad obuhvaća oznake.',
      '|Obračun po m3|m3|10|2',
    ]).entries;
    expect(item).toMatchObject({
      kind: 'item',
      row: 4,
      number: '1.1.',
      title: 'Iskolčenje',
      unit: 'm³',
      quantity: '10',
    });
    expect(item.description).toBe('Rad obuhvaća oznake.\nObračun po m3');
  });

  it('does so without numbers too', () => {
    expect(
      tree(
        '|ZEMLJANI RADOVI',
        '|Iskop',
        '|Strojno, do 2 m.',
        '|Obračun po m3|m3|1',
        '',
        '|Nasip',
        '|U slojevima.',
        '||m3|2',
      ),
    ).toEqual(['# ZEMLJANI RADOVI', '  - Iskop', '  - Nasip']);
  });

  it('makes shared text the section of its parts, wherever the letters stand', () => {
    expect(
      tree(
        '1.|Temelji.',
        'a)|beton|m3|1',
        'b)|oplata|m2|2',
        '2.|Zidovi.',
        '|a) beton|m3|3',
        '3.|Čišćenje|kpl|1',
      ),
    ).toEqual([
      '# 1. Temelji.',
      '  - a) beton',
      '  - b) oplata',
      '# 2. Zidovi.',
      '  - a) beton',
      '- 3. Čišćenje',
    ]);
  });

  it('titles a row that only measures by the text above it', () => {
    expect(tree('1.|Ograda', '|Obračun po m ograde|m|5', '|Obračun po komadu|kom|2')).toEqual([
      '# 1. Ograda',
      '  - Ograda – Obračun po m ograde',
      '  - Ograda – Obračun po komadu',
    ]);
  });

  it('keeps text below the quantity with its item', () => {
    const { entries } = read([
      HEADER,
      '1.|Kotao|kom|1',
      '|Snaga: 20 kW',
      '|Dobava i montaža.',
      '',
      '2.|Pumpa|kom|1',
    ]);
    expect(entries.map(({ description }) => description)).toEqual(['Snaga: 20 kW\nDobava i montaža.', '']);
  });

  it('rejects a quantity that is no number, and flags a missing one and an unreadable price', () => {
    const { result } = plan([
      sheetOf([HEADER, '1|Iskop|m3|abc|2', '2|Nasip|m3||3', '3|Skela|m2|4|uključeno', '4|Oplata||x']),
    ]);
    expect(result.imported).toBe(2);
    expect(result.rejected.map(({ row, reason }) => [row, reason])).toEqual([
      [2, 'The quantity “abc” is not a number.'],
      [5, 'The quantity “x” is not a number.'],
    ]);
    expect(result.flagged.map(({ code }) => code)).toEqual(['no_quantity', 'price_not_numeric']);
  });

  it('keeps items whose text says total or recap', () => {
    expect(
      tree('1|Ukupno razdjelnik|kpl|1|5', '2|Rekapitulacija količina|kom|1|5', '3|PDV obrazac|kom|1'),
    ).toHaveLength(3);
  });

  it('sees through the zeros that formulas leave beside text', () => {
    expect(tree('1.|KROV||0||0', '1.1.|Crijep||0||0', '|Na letvama.||0||0', '|||0||0', '||m2|3|2|6')).toEqual(
      ['# 1. KROV', '  - 1.1. Crijep'],
    );
  });

  it('points out an amount that has no quantity', () => {
    const { result } = plan([
      sheetOf([HEADER, '1|Iskop|m3|1|2|2', '2|Nepredviđeno||||500', '3|Nasip|m3|1|2|2']),
    ]);
    expect(result.flagged).toMatchObject([{ row: 3, code: 'amount_without_quantity' }]);
  });
});

describe('sections', () => {
  it('nests by numbering, also where it starts again in each section', () => {
    expect(
      tree(
        'A.|GRAĐEVINSKI RADOVI',
        'I.|Zemljani',
        '1.|Iskop|m3|1',
        '2.|Nasip|m3|1',
        'II.|Betonski',
        '1.|Beton|m3|1',
        'B.|OBRTNIČKI RADOVI',
        'I.|Limarski',
        '1.|Oluk|m|1',
      ),
    ).toEqual([
      '# A. GRAĐEVINSKI RADOVI',
      '  # I. Zemljani',
      '    - 1. Iskop',
      '    - 2. Nasip',
      '  # II. Betonski',
      '    - 1. Beton',
      '# B. OBRTNIČKI RADOVI',
      '  # I. Limarski',
      '    - 1. Oluk',
    ]);
  });

  it.each([
    ['no numbers', ['', '', '', '', '']],
    ['numbered items', ['', '1', '2', '', '3']],
    ['numbered sections', ['1.', '', '', '2.', '']],
    ['one style for both', ['1', '1', '2', '2', '1']],
    ['items that count on', ['1', '1', '2', '2', '3']],
    ['1.0 for a section', ['1.0', '1.1', '1.2', '2.0', '2.1']],
    ['Roman sections over decimal items', ['I', '1.1', '1.2', 'II', '2.1']],
    ['hundreds', ['100', '101', '102', '200', '201']],
  ])('reads a plain bill with %s', (_, numbers) => {
    const rows = ['Priprema', 'Ograda|m|1', 'Ploča|kom|1', 'Krov', 'Crijep|m2|1'];
    const { entries } = read([HEADER, ...rows.map((row, at) => `${numbers[at]}|${row}`)]);
    expect(entries.map(({ title, children }) => [title, children.map((item) => item.title)])).toEqual([
      ['Priprema', ['Ograda', 'Ploča']],
      ['Krov', ['Crijep']],
    ]);
  });

  it("puts conditions, numbered or not, into their section's description", () => {
    const { entries } = read([
      HEADER,
      'I.|ZEMLJANI RADOVI',
      '|OPĆI UVJETI',
      `1.|${CONDITIONS}`,
      `2.|${CONDITIONS}`,
      '',
      '1.|Iskop|m3|1',
    ]);
    expect(outline(entries)).toEqual(['# I. ZEMLJANI RADOVI', '  - 1. Iskop']);
    expect(entries[0].description).toBe(`OPĆI UVJETI\n1. ${CONDITIONS}\n2. ${CONDITIONS}`);
  });

  it('gives conditions above every section a section of their own', () => {
    const { nodes } = plan([
      sheetOf(['Investitor: Grad', '|OPĆI UVJETI', `|${CONDITIONS}`, HEADER, '1.|Iskop|m3|1']),
    ]);
    expect(nodes.map(({ short_text, description }) => [short_text, description])).toEqual([
      ['OPĆI UVJETI', CONDITIONS],
      ['Iskop', ''],
    ]);
  });

  it('skips and lists what is no entry, and shows the stated total', () => {
    const { result, nodes } = plan([
      sheetOf([
        'TROŠKOVNIK',
        HEADER,
        '1|2|3|4|5|6',
        '1.|ZEMLJANI RADOVI',
        '1.1.|Iskop|m3|10|2|20',
        '1.|ZEMLJANI RADOVI||||20',
        HEADER,
        '2.|KROV',
        '2.1.|Crijep|m2|3|10|31',
        '|||UKUPNO:||31',
        '|R E K A P I T U L A C I J A',
        '1.|ZEMLJANI RADOVI||20',
        '2.|KROV||31',
        '|UKUPNO||||51',
        '|PDV 25 %||||12,75',
        '|UKUPNO||||63,75',
      ]),
    ]);
    expect(nodes.map(({ number }) => number)).toEqual(['1.', '1.1.', '2.', '2.1.']);
    expect(result.skipped.map(({ row }) => row)).toEqual([1, 2, 3, 6, 7, 10, 11, 12, 13, 14, 15, 16]);
    expect(result).toMatchObject({
      total: '50.00',
      stated_total: { amount: '51.00', row: 14 },
      rejected: [],
    });
  });

  it("does not give one section's subtotal as the workbook's total", () => {
    const rows = [
      HEADER,
      '1.|KROV',
      '1.1.|Crijep|m2|9|10|90',
      '|UKUPNO||||90',
      '2.|POD',
      '2.1.|Estrih|m2|1|10|10',
    ];
    expect(plan([sheetOf(rows)]).result.stated_total).toBeNull();
  });

  it('takes a heading that carries its own sum as a heading', () => {
    expect(tree('1.|Krov||||30', '1.1.|Crijep|m2|3|10|30', '2.|Pod||||5', '2.1.|Estrih|m2|1|5|5')).toEqual([
      '# 1. Krov',
      '  - 1.1. Crijep',
      '# 2. Pod',
      '  - 2.1. Estrih',
    ]);
  });

  it('makes one entry of each row with recognition off', () => {
    const { entries } = read([HEADER, '1.|Iskop', '|Obračun po m3|m3|1', '|UKUPNO'], { recognise: false });
    expect(outline(entries)).toEqual(['# 1. Iskop', '  - Obračun po m3', '# UKUPNO']);
  });

  it('makes each of several sheets a top section, and lists the others', () => {
    const items = [HEADER, '1|Iskop|m3|1|2'];
    const { nodes, result } = plan([
      sheetOf(['Naslovnica'], 'Naslov'),
      sheetOf(items, 'Zgrada'),
      sheetOf(items, 'Okoliš'),
    ]);
    expect(nodes.filter(({ parent_id }) => !parent_id).map(({ short_text }) => short_text)).toEqual([
      'Zgrada',
      'Okoliš',
    ]);
    expect(result.skipped[0]).toMatchObject({ sheet: 'Naslov', code: 'sheet_left_out' });
  });
});

describe('any bill with a subtotal under each section', () => {
  const title = fc.constantFrom(
    'Iskop',
    'KROV',
    'Zemljani radovi',
    'Beton C25/30, vidljivi.',
    'DN 50',
    'Opći uvjeti',
    'oplata',
    'Dobava i ugradnja vrata koja se zaključavaju',
  );
  const { node } = fc.letrec((tie) => ({
    node: fc.oneof(
      { maxDepth: 4 },
      fc.record({ title, unit: fc.constantFrom('m²', 'kom', ''), quantity: fc.nat(9), price: fc.nat(9) }),
      fc.record({ title, children: fc.array(tie('node'), { maxLength: 4 }) }),
    ),
  }));

  it('reads back as the same tree', () => {
    fc.assert(
      fc.property(fc.array(node, { maxLength: 5 }), (nodes) => {
        const rows: any[] = [HEADER];
        const expected: string[] = [];
        const write = (siblings: any[], prefix: string, indent: string): number =>
          siblings.reduce((sum, { title, children, unit, quantity, price }, at) => {
            const number = `${prefix}${at + 1}.`;
            expected.push(`${indent}${children ? '#' : '-'} ${number} ${title}`);
            rows.push(children ? [number, title] : [number, title, unit, quantity, price, quantity * price]);
            const amount = children ? write(children, number, `${indent}  `) : quantity * price;
            if (children) rows.push(['', `Ukupno ${number} ${title}`, '', '', '', amount]);
            return sum + amount;
          }, 0);
        const total = write(nodes, '', '');
        rows.push(['', 'SVEUKUPNO', '', '', '', total]);
        expect(outline(read(rows).entries)).toEqual(expected);
      }),
      { seed: 4, numRuns: 400 },
    );
  });
});

it('loses no row: each is in the tree or in a list', () => {
  const row = fc.tuple(
    fc.constantFrom('', '', '1.', '2.', '1.1.', 'a)', 'b)', 'A.', '-'),
    fc.constantFrom('', 'KROV', 'Iskop', 'Obračun po m', 'UKUPNO', 'REKAPITULACIJA', 'Napomena:', CONDITIONS),
    fc.constantFrom('', '', '', 'm|2|3|6', 'm', '|||6', 'm|x'),
  );
  fc.assert(
    fc.property(fc.array(row, { maxLength: 25 }), (rows) => {
      const marked = rows.map(([number, text, figures], at) => `${number}|${text} r${at + 2}r|${figures}`);
      const sheets = [sheetOf([HEADER, ...marked, '9.|Kraj|m|1|1'])];
      const { nodes, result } = plan(sheets);
      const listed = new Set([...result.skipped, ...result.rejected].map((note) => note.row));
      const text = nodes.map((node) => `${node.short_text} ${node.description}`).join(' ');
      expect(
        rows.map((_, at) => at + 2).filter((at) => !listed.has(at) && !text.includes(`r${at}r`)),
      ).toEqual([]);
      expect(
        flatten(read([HEADER, ...marked, '9.|Kraj|m|1|1']).entries).filter(({ price }) => price === '3'),
      ).toHaveLength(rows.filter(([, , figures]) => figures === 'm|2|3|6').length);
    }),
    { seed: 4, numRuns: 500 },
  );
});
