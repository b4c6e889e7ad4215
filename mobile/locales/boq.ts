import { defineTexts } from './texts';

export const boq = defineTexts({ en: {}, hr: {} });
