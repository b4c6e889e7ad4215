import { foldText } from '../../text';

/** HR-001, hr 001 and hr001 are one code; 1.11 and 11.1 are two. */
export const codeKey = (code: string): string =>
  foldText(code.trim()).replace(/([a-z])[\s._-]+|[\s._-]+(?=[a-z])/g, '$1');

/** A code beside other words, or its tail: "HR-0012 beton", "00125". A size such as 110 is not one. */
export const looksLikeCode = (typed: string): boolean => /^0\d\d|^\d{4}|[a-z\d][._-]\d/i.test(typed);

const CODES_A_PAGE = 256;

/** The items' codes by slot. Each page of them is also one string, which the engine scans far faster than a loop. */
export class Codes {
  private readonly pages: { keys: string[]; joined?: string }[] = [];

  set(slot: number, code: string): void {
    const page = (this.pages[Math.floor(slot / CODES_A_PAGE)] ??= { keys: [] });
    page.keys[slot % CODES_A_PAGE] = codeKey(code);
    page.joined = undefined;
  }

  find(key: string, how: 'whole' | 'start' | 'anywhere'): number[] {
    const slots: number[] = [];
    const pattern = { whole: `\n${key}\n`, start: `\n${key}`, anywhere: key }[how];
    this.pages.forEach((page, number) => {
      page.joined ??= `\n${page.keys.join('\n')}\n`;
      if (!page.joined.includes(pattern)) return;
      page.keys.forEach((code, at) => {
        const fits =
          how === 'whole' ? code === key : how === 'start' ? code.startsWith(key) : code.includes(key);
        if (fits) slots.push(number * CODES_A_PAGE + at);
      });
    });
    return slots;
  }
}
