import { z } from 'zod';

import type { Decimal } from '../decimal';
import type { Row } from '../models';
import { nodeKind } from '../models/boq';

/** A tender's offers as columns, which are far smaller than their rows. */
export const priceTable = z.object({
  rev: z.int().describe('The latest `rev` of the tender and its bidders'),
  node_ids: z.array(z.string()),
  prices: z
    .record(z.string(), z.array(z.string().nullable()))
    .describe('By partner id, in the order of `node_ids`'),
  rows: z
    .array(
      z.object({
        id: z.string(),
        kind: nodeKind,
        number: z.string(),
        short_text: z.string(),
        unit: z.string(),
        quantity: z.string(),
      }),
    )
    .nullable()
    .describe('The rows as they were when the tender closed; null while it follows its bill'),
});
export type PriceTable = z.output<typeof priceTable>;

/** One bidder's unit price for an item, or null where they gave none. */
export type PriceOf = (nodeId: string) => Decimal | null;

export type Quote = Pick<Row<'offers'>, 'partner_id' | 'node_id' | 'unit_price'>;

export const latestRev = (rows: readonly { rev: number }[]): number =>
  Math.max(0, ...rows.map(({ rev }) => rev));

export function priceColumns(quotes: readonly Quote[]): Pick<PriceTable, 'node_ids' | 'prices'> {
  const places = new Map<string, number>();
  for (const { node_id } of quotes) if (!places.has(node_id)) places.set(node_id, places.size);
  const prices: PriceTable['prices'] = {};
  for (const { partner_id, node_id, unit_price } of quotes)
    (prices[partner_id] ??= new Array(places.size).fill(null))[places.get(node_id) ?? 0] = unit_price;
  return { node_ids: [...places.keys()], prices };
}

export function priceReader({
  node_ids,
  prices,
}: Pick<PriceTable, 'node_ids' | 'prices'>): (partnerId: string) => PriceOf {
  const places = new Map(node_ids.map((id, place) => [id, place]));
  return (partnerId) => {
    const column = prices[partnerId] ?? [];
    return (nodeId) => column[places.get(nodeId) ?? -1] ?? null;
  };
}

/** One bidder's prices with their newer quotes, oldest first, laid over them. */
export function withQuotes(stored: PriceOf | undefined, quotes: readonly Quote[]): PriceOf {
  const newer = new Map(quotes.map((quote) => [quote.node_id, quote.unit_price]));
  return (nodeId) => (newer.has(nodeId) ? newer.get(nodeId) : stored?.(nodeId)) ?? null;
}
