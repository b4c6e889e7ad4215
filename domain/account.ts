import { z } from 'zod';

import * as field from './models/fields';
import { ROLES } from './roles';

export const codeRequest = z.object({ email: field.email });

export const codeAnswer = codeRequest.extend({
  code: field.requiredText(20).overwrite((code) => code.replace(/\s/g, '')),
});

const membership = z.object({
  id: field.id,
  company_id: field.id,
  company_name: z.string(),
  role: z.enum(ROLES),
});
export type Membership = z.output<typeof membership>;

export const account = z.object({
  user: z.object({ id: field.id, email: z.string() }),
  memberships: z.array(membership),
});
export type Account = z.output<typeof account>;
