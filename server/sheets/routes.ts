import type { Feature } from '../feature';

export const sheets: Feature = {};
