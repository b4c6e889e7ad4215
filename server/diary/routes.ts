import type { Feature } from '../feature';

export const diary: Feature = {};
