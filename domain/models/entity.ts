import { z } from 'zod';

import type { Actor, Role } from '../roles';
import { id, SETTINGS } from './fields';

/** What every row carries. `rev` is the company's change counter when the row was last written. */
export interface RowMeta {
  id: string;
  company_id: string;
  rev: number;
}

/** A row of any resource, for code that serves them all. */
export type AnyRow = RowMeta & { project_id?: string | null; [field: string]: unknown };

export interface Reference {
  to: string;
  /** What deleting the target does to this row. By default the delete is refused. */
  onDelete?: 'cascade' | 'clear';
}

type Shape = Record<string, z.ZodType>;
type Values<S extends Shape> = { [K in keyof S]: z.output<S[K]> };
type Flat<T> = { [K in keyof T]: T[K] } & {};
type RowOf<F extends Shape, O extends Shape> = Flat<RowMeta & Values<F> & Values<O>>;

/** The part of a declaration that holds rules. `admin` is implied in every list of roles. */
interface EntityRules<R> {
  /** Which cache on the device holds the rows. A project's rows have a `project_id`. */
  scope: 'company' | 'project';
  write: readonly Role[];
  /** Roles that read without writing. */
  read: readonly Role[];
  /** Id fields and their resources. A target must exist in the same company and project. */
  references?: { [K in keyof R]?: Reference };
  /** Fields that keep the value they were created with, as `project_id` always does. */
  fixed?: readonly (keyof R & string)[];
  /** For a role, the values that stand in for fields it may neither read nor write. */
  hidden?: Partial<Record<Role, Partial<R>>>;
  /** Replaces the default test of project membership. */
  visible?: (row: R, actor: Actor) => boolean;
  /** An edit to a row can change who sees it. */
  canVanish?: boolean;
  /** Throws a `Refusal`. Runs on the device and on the server; `before` is absent for a new row. */
  checkSave?: (row: R, before: R | undefined, actor: Actor) => void;
  checkDelete?: (row: R, actor: Actor) => void;
  /** Owned fields that follow from the row and its author, so that the device has them at once. */
  derive?: (row: R, before: R | undefined, actor: Actor) => Partial<R>;
  /** What a message calls this row. */
  label: (row: R) => string;
}

export interface Entity<R, Input> extends EntityRules<R> {
  /** The body of a PUT. */
  input: z.ZodType<Partial<R>, Input>;
  /** The body of a PATCH: the same fields, with no defaults. */
  patch: z.ZodType<Partial<R>>;
  row: z.ZodObject;
  /** The fields that a PUT leaves as they are, unless it names them. */
  settings: string[];
  /** The server's fields, with their values on a new row. */
  ownedDefaults: () => Partial<R>;
}

type Partly<S extends Shape> = { [K in keyof S]: z.ZodOptional<z.ZodType<z.output<S[K]>, z.input<S[K]>>> };

export function withoutDefaults<S extends Shape>(shape: S): Partly<S> {
  const bare = (field: z.ZodType): z.core.SomeType =>
    field instanceof z.ZodDefault ? field.unwrap() : field;
  return Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [name, z.optional(bare(field))]),
  ) as Partly<S>;
}

const readOnly = (shape: Shape = {}): Shape =>
  Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [name, field.meta({ ...field.meta(), readOnly: true })]),
  );

/**
 * Declares an entity once. Its routes, OpenAPI schema, cache and change feed all follow from this.
 * `fields` are what callers write. `owned` are the server's, and each needs a default.
 */
export function defineEntity<F extends Shape, O extends Shape = Record<never, never>>(
  { fields, owned }: { fields: F; owned?: O },
  rules: EntityRules<RowOf<F, O>>,
): Entity<RowOf<F, O>, z.input<z.ZodObject<F>>> {
  const ownedSchema = z.object(owned ?? {});
  const schemas = {
    input: z.object(fields),
    patch: z.object(withoutDefaults(fields)),
    row: z.object({ ...readOnly({ id, company_id: id, rev: z.int() }), ...fields, ...readOnly(owned) }),
    settings: Object.entries(fields).flatMap(([name, field]) => (SETTINGS.has(field) ? name : [])),
    ownedDefaults: (): unknown => ownedSchema.parse({}),
  };
  return { ...rules, ...schemas } as Entity<RowOf<F, O>, z.input<z.ZodObject<F>>>;
}

/** For a row whose project is that of the row it points at. `savedRow` fills it in. */
export const inheritedProject = { project_id: z.string().toLowerCase().default('') };
