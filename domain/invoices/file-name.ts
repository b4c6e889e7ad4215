import type { Invoice } from '../models/invoice';

/** Numbers start again each year, so the file's name has the year too. */
export const einvoiceTitle = ({ issue_date, number }: Invoice): string =>
  `eRacun-${issue_date?.slice(0, 4)}-${number}`;
