import { defineTexts } from './texts';

export const invoices = defineTexts({ en: {}, hr: {} });
