import { groupBy } from '../collections';
import { type Decimal, fromScaled, negated, sumDecimals, toScaled } from '../decimal';
import { showQuantity } from '../figures';
import type { Row } from '../models';
import type { StockDoc, StockLine } from '../models/stock';
import { type Cents, lineAmount, NO_QUANTITY, QUANTITY_PLACES } from '../money';
import { Refusal, refusalText } from '../refusal';
import { STORE_FIELDS } from './drafts';

/** How much of one material one store holds. */
export interface StockLevel {
  store_id: string;
  material_id: string;
  quantity: Decimal;
}

type Counted = Pick<StockLevel, 'material_id' | 'quantity'>;

export function totalsByMaterial(lines: readonly Counted[]): Map<string, Decimal> {
  const totals = new Map<string, Decimal>();
  for (const [id, alike] of groupBy(lines, ({ material_id }) => material_id))
    totals.set(
      id,
      sumDecimals(
        alike.map(({ quantity }) => quantity),
        QUANTITY_PLACES,
      ),
    );
  return totals;
}

/** The amount of the lines that have a price, or nothing if none has. */
export function valueOf(lines: readonly StockLine[]): Cents | undefined {
  const amounts = lines.flatMap(({ quantity, unit_price }) =>
    unit_price ? lineAmount(quantity, unit_price) : [],
  );
  return amounts.length > 0 ? amounts.reduce((sum, amount) => sum + amount) : undefined;
}

/** What a document adds to each store, or with a minus takes from it. */
export function movementsOf(doc: StockDoc): StockLevel[] {
  const totals = [...totalsByMaterial(doc.lines)];
  return STORE_FIELDS[doc.kind].flatMap((field) =>
    totals.map(([material_id, quantity]) => ({
      store_id: doc[field] ?? '',
      material_id,
      quantity: field === 'store_from' ? negated(quantity) : quantity,
    })),
  );
}

const keyOf = ({ store_id, material_id }: StockLevel): string => `${store_id} ${material_id}`;

/** The levels that these movements leave. If any would be negative, the refusal names every such material. */
export function levelsAfter(
  movements: readonly StockLevel[],
  levels: readonly StockLevel[],
  materials: ReadonlyMap<string, Pick<Row<'materials'>, 'name' | 'unit'>>,
): StockLevel[] {
  const held = new Map(levels.map((level) => [keyOf(level), level.quantity]));
  const short: { material: string; unit: string; available: Decimal; needed: Decimal }[] = [];
  const after = movements.map((movement) => {
    const available = held.get(keyOf(movement)) ?? NO_QUANTITY;
    const left = toScaled(available, QUANTITY_PLACES) + toScaled(movement.quantity, QUANTITY_PLACES);
    const { name: material = '', unit = '' } = materials.get(movement.material_id) ?? {};
    if (left < 0n) short.push({ material, unit, available, needed: negated(movement.quantity) });
    return { ...movement, quantity: fromScaled(left, QUANTITY_PLACES) };
  });
  if (short.length === 0) return after;

  const names = short.map(({ material }) => material).join(', ');
  throw new Refusal('insufficient_stock', { material: names }, (language) =>
    short.map(({ material, unit, available, needed }) => ({
      field: 'lines',
      message: refusalText(
        short.length === 1 ? 'sole_stock_shortfall' : 'stock_shortfall',
        {
          material,
          unit,
          available: showQuantity(available, language),
          needed: showQuantity(needed, language),
        },
        language,
      ),
    })),
  );
}
