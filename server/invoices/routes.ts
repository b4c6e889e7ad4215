import type { Feature } from '../feature';

export const invoices: Feature = {};
