import { defineTexts } from './texts';

export const tenders = defineTexts({ en: {}, hr: {} });
