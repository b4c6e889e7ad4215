import { defineTexts } from './texts';

export const detail = defineTexts({ en: {}, hr: {} });
