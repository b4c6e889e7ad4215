import type { NewNode } from '../boq/operations';
import { divideRounded, roundTo, toScaled } from '../decimal';
import type { Language } from '../language';
import { LIMITS } from '../limits';
import { CONDITIONS_TITLE } from '../locales/sheets';
import { type Cents, fromCents, lineAmount, MONEY_PLACES, NO_PRICE, QUANTITY_PLACES } from '../money';
import { Refusal } from '../refusal';
import { foldText } from '../text';
import { type ChosenSheet, refuseDoubts } from './choose-sheets';
import { type Entry, entryFrom, flatten, itemsOf, proseOf } from './entries';
import type { Sheet } from './grid';
import { splitLeadingNumber } from './item-number';
import { checkLength, importedRow, notesOn } from './notes';
import type { BoqImportResult } from './report';
import { statedTotal } from './stated-total';
import { paragraphs, titled } from './titles';
import { opensConditions } from './wording';

interface BoqImportOptions {
  language: Language;
  withPrices: boolean;
  newId: () => string;
}

export const totalOf = (items: readonly Entry[]): Cents =>
  items.reduce((sum, { quantity, price }) => sum + lineAmount(quantity ?? '0', price ?? '0'), 0n);

const EXACT_PLACES = 20;

const unroundedAmount = ({ quantity, price }: Entry): Cents =>
  divideRounded(
    toScaled(quantity ?? '0', EXACT_PLACES) * toScaled(price ?? '0', EXACT_PLACES),
    10n ** BigInt(2 * EXACT_PLACES - MONEY_PLACES),
  );

/** A bill has no description of its own, so conditions outside every section get a section. */
function withConditions({ entries, prose }: ChosenSheet, language: Language): Entry[] {
  const [first] = prose;
  if (!first) return entries;
  const description = proseOf(prose);
  const own = titled(description);
  const isTitled = own.description !== description && (opensConditions(own.title) || prose.length === 1);
  const text = isTitled ? own : { title: CONDITIONS_TITLE[language], description };
  const section = { ...entryFrom(first, text, 'section'), number: '' };
  return first.row < (entries[0]?.row ?? 0) ? [section, ...entries] : [...entries, section];
}

const firstWord = (text: string): string =>
  /[a-z]{3,}/.exec(foldText(text).replace(/\b[ivx]+\b/g, ''))?.[0] ?? '-';

/** Among several, a sheet is a section. Where its name only abbreviates its one heading, that heading serves. */
function asSection({ sheet, lines, entries, prose }: ChosenSheet): Entry[] {
  const [only] = entries;
  const description = proseOf(prose);
  if (
    entries.length === 1 &&
    only?.kind === 'section' &&
    firstWord(only.title).startsWith(firstWord(sheet.name))
  )
    return [{ ...only, description: paragraphs(description, only.description) }];
  const { number = '', text = sheet.name } = splitLeadingNumber(sheet.name.trim()) ?? {};
  const [first] = lines;
  return first
    ? [{ ...entryFrom(first, { title: text.trim(), description }, 'section'), number, children: entries }]
    : [];
}

function nodesOf(
  sheet: string,
  entries: readonly Entry[],
  parent_id: string | null,
  options: BoqImportOptions,
): NewNode[] {
  return entries.flatMap((entry) => {
    const node: NewNode = {
      id: options.newId(),
      parent_id,
      kind: entry.kind,
      number: entry.number,
      short_text: checkLength(sheet, entry.firstRow, entry.title, LIMITS.titleLength),
      description: checkLength(sheet, entry.firstRow, entry.description),
      spec: '',
      unit: entry.unit,
      quantity: roundTo(entry.quantity ?? '0', QUANTITY_PLACES),
      formula: '',
      unit_price: options.withPrices ? roundTo(entry.price ?? '0', MONEY_PLACES) : NO_PRICE,
      library_item_id: null,
      classification_code: '',
    };
    return [node, ...nodesOf(sheet, entry.children, node.id, options)];
  });
}

/** The rows to insert as one batch, and what to tell the user once they are stored. */
export function planBoqImport(
  sheets: readonly Sheet[],
  chosen: readonly ChosenSheet[],
  options: BoqImportOptions,
): { nodes: NewNode[]; result: BoqImportResult } {
  const { language, withPrices } = options;
  refuseDoubts(chosen);
  const trees = chosen.map((each) => ({
    name: each.sheet.name,
    entries: chosen.length > 1 ? asSection(each) : withConditions(each, language),
  }));
  const count = trees.reduce((sum, { entries }) => sum + flatten(entries).length, 0);
  if (count > LIMITS.importedBoqRows)
    throw new Refusal('too_many_imported_rows', { count, max: LIMITS.importedBoqRows });

  const items = trees.flatMap(({ entries }) => itemsOf(entries));
  const notes = notesOn(sheets, chosen, language);
  if (items.length === 0 && notes.rejected.length === 0) throw new Refusal('nothing_to_import');
  const nodes =
    items.length > 0 ? trees.flatMap(({ name, entries }) => nodesOf(name, entries, null, options)) : [];
  const priced = withPrices ? items : [];
  const total = totalOf(priced);
  return {
    nodes,
    result: {
      imported: items.length,
      sections: nodes.length - items.length,
      items: trees.flatMap(({ name, entries }) =>
        itemsOf(entries).map((item) => importedRow(name, withPrices ? item : { ...item, price: null })),
      ),
      ...notes,
      total: fromCents(total),
      rounding: fromCents(priced.reduce((rest, item) => rest - unroundedAmount(item), total)),
      stated_total: statedTotal(sheets, chosen),
      without_prices: !withPrices,
      top_ids: nodes.filter((node) => node.parent_id === null).map(({ id }) => id),
    },
  };
}
