import { type RawBuilder, sql } from 'kysely';

/** The stock documents that matter to a device which keeps only drafts: drafts, and those it had as drafts at `since`. */
export const heldAsDraft = (since: number): RawBuilder<boolean> =>
  sql`(status = 'draft' or first_rev <= ${since})`;
