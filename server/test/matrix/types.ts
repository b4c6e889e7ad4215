import type { ApiUser } from '../api-user';

// The matrix's tables are written from the product's rules. They import nothing from domain/, which they check.

export const STAFF = ['estimator', 'site', 'accountant', 'warehouse'] as const;

/** Roles beside the admin, who may do everything. */
export type Roles = readonly (typeof STAFF)[number][];

export const ADMIN_ONLY: Roles = [];
export const IN_PROJECTS: Roles = ['estimator', 'site', 'accountant'];
export const EVERY_ROLE: Roles = STAFF;

/** One company with one project, to which every role was added. */
export interface World {
  admin: ApiUser;
  company: string;
  project: string;
  /** A new row from the resource's sample, made by the admin. */
  make: (resource: string, overrides?: object) => Promise<any>;
  /** The id of such a row. */
  id: (resource: string, overrides?: object) => Promise<string>;
  /** A new address with the sign-in code that was mailed to it. */
  mailedCode: () => Promise<{ email: string; code: string }>;
  /** Adds every role to another project. */
  join: (projectId: string) => Promise<void>;
}

export interface ResourceAccess {
  /** Everyone who reads, the writers included. */
  read: Roles;
  write: Roles | 'nobody';
  /** Where creating or deleting differs from `write`. */
  create?: Roles | 'nobody';
  delete?: Roles | 'nobody';
  /** These roles reach the sample only as members of its project. */
  inProject?: Roles;
  /** A valid body for PUT. */
  sample: (world: World) => object | Promise<object>;
  /** Stores the sample, where a PUT by the admin is not enough. */
  store?: (world: World, values: object) => Promise<any>;
  /** Stored with the sample, and never to appear in an answer to this role. */
  secret?: { from: Roles[number]; values: Record<string, string> };
}

export interface Call {
  /** Values for the path. `company` is filled in. */
  params?: Record<string, string>;
  query?: string;
  body?: unknown;
  /** The path's id names no stored row. */
  isNew?: boolean;
  /** For an answer that is filtered: text that it has only for those who are allowed. */
  shows?: string;
}

export interface RouteAccess {
  /** A list of roles, any signed-in user, or anyone at all. */
  allowed: Roles | 'nobody' | 'signed in' | 'public';
  inProject?: Roles;
  /** Makes fresh rows, and returns a call that succeeds for whoever is allowed. */
  prepare?: (world: World) => Call | Promise<Call>;
}
