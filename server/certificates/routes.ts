import type { Feature } from '../feature';

export const certificates: Feature = {};
