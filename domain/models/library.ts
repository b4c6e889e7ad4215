import { z } from 'zod';

import { today } from '../days';
import { LIMITS } from '../limits';
import { defineEntity } from './entity';
import * as field from './fields';

export const FACTOR_PLACES = 4;

/** What the company has edited is its own, and outlives the starter set. */
const adopted = (before: object | undefined): { starter?: false } => (before ? { starter: false } : {});

const libraryItem = defineEntity(
  {
    fields: {
      code: field.optionalText(100),
      category: field.optionalText(LIMITS.titleLength),
      short_text: field.requiredText(LIMITS.titleLength),
      description: field.longText(),
      spec: field.longText(),
      unit: field.optionalText(60),
      default_price: field.optionalMoney,
      price_date: field.optionalDay,
      classification_code: field.optionalKpd,
      archived: field.flag(false),
      /** Came with the starter set, and goes when that is removed. */
      starter: field.flag(false),
    },
  },
  {
    scope: 'company',
    write: ['estimator'],
    read: ['site'],
    derive: ({ default_price, price_date }, before) => {
      const given = price_date === before?.price_date ? null : price_date;
      const kept = default_price === before?.default_price ? before.price_date : null;
      return { ...adopted(before), price_date: default_price === null ? null : (given ?? kept ?? today()) };
    },
    label: (row) => row.short_text,
  },
);

const librarySet = defineEntity(
  {
    fields: {
      name: field.requiredText(),
      unit: field.optionalText(60),
      /** A line's quantity is the set's quantity times its factor. */
      lines: z
        .array(z.object({ library_item_id: field.id, factor: field.decimal(FACTOR_PLACES) }))
        .min(1, 'required')
        .max(200),
      starter: field.flag(false),
    },
  },
  {
    scope: 'company',
    write: ['estimator'],
    read: ['site'],
    derive: (_row, before) => adopted(before),
    label: (row) => row.name,
  },
);

const libraryFavourite = defineEntity(
  { fields: { library_item_id: field.id }, owned: { member_id: z.string().default('') } },
  {
    scope: 'company',
    write: ['estimator', 'site'],
    read: [],
    references: { library_item_id: { to: 'library-items', onDelete: 'cascade' } },
    visible: (row, actor) => row.member_id === actor.member_id,
    derive: (_row, _before, actor) => ({ member_id: actor.member_id }),
    label: () => '★',
  },
);

export const libraryEntities = {
  'library-items': libraryItem,
  'library-sets': librarySet,
  'library-favourites': libraryFavourite,
};
