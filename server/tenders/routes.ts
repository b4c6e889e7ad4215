import type { Feature } from '../feature';

export const tenders: Feature = {};
