import { foldText } from '../text';

// What a row's words say about its part in a bill. Croatian and its neighbours first, then English.

const TITLE_LENGTH = 100;
const UPPER_CASE_TITLE_LENGTH = 160;

const opening = (text: string): string => foldText(text.slice(0, 200));

/** Joins spaced-out letters, as in `R E K A P I T U L A C I J A`. */
export const closeUp = (text: string): string =>
  text.replace(/\b(?:\w +){4,}\w\b/g, (run) => run.replace(/ /g, ''));

export const firstLine = (text: string): string => text.split('\n', 1)[0]?.trim() ?? '';

export function isUpperCase(text: string): boolean {
  const outsideBrackets = text.slice(0, 200).replace(/\([^)]*\)?/g, '');
  const upper = outsideBrackets.match(/\p{Lu}/gu)?.length ?? 0;
  return upper >= 3 && upper >= 4 * (outsideBrackets.match(/\p{Ll}/gu)?.length ?? 0);
}

export const isBullet = (text: string): boolean => /^[-–—~•●►▪·*+]/.test(text);

const CONDITIONS =
  /^(?:(?:opc|posebn|tehnick|zajednick|vazn|uvodn|pogodben|obracunsk)\w* (?:i )?)*(?:uvi?jeti|uslovi|napomen[ae]|odredbe|naputci|naputak|opcenito|smjernice|opce$|opci opis)|^(?:general |special )?(?:conditions|notes?\b|preambles?)/;

/** "Opći uvjeti", "Napomena": what follows is prose. */
export const opensConditions = (text: string): boolean => CONDITIONS.test(opening(text));

const MEASURE =
  /^\W*(?:(?:pausaln\w+ )?obracun(?:\b|ava|at)|u (?:jedinicnu )?cijen[ui]\b|izvesti (?:sve )?prema|napomena\b|measured\b|(?:(?:sve|ukupno|komplet\w*|pausal\w*)\W*)+$)/;

/** "Obračun po m³", "Sve komplet": closes an item without naming it. */
export const namesNothing = (text: string): boolean =>
  !/[\p{L}\d]/u.test(text) || MEASURE.test(opening(text));

const SENTENCE =
  /\b(?:je|su|se|ce|treba\w*|mora\w*|podrazum\w+|obuhva\w+|ukljuc\w+|jednakovrijed\w+|ponudeno|u prilogu|shall|must|is|are)\b|!|__/;

/** Short, and not a sentence, a list entry or a line of technical data. */
export function looksLikeTitle(text: string): boolean {
  if (text.length > UPPER_CASE_TITLE_LENGTH || isBullet(text) || !/\p{L}{2}/u.test(text)) return false;
  if (/=|:\s*\S/.test(text) || opensConditions(text) || namesNothing(text)) return false;
  if (SENTENCE.test(opening(text))) return false;
  return isUpperCase(text) || (text.length <= TITLE_LENGTH && !/[.,;]$|\n/.test(text));
}

/** A title that names a kind of works, and so heads a section however it is written. */
export const namesTrade = (text: string): boolean =>
  text.length <= 60 &&
  /\b(?:radovi|works)(?: \S+){0,2}$|^(?:\w+e |elektro)?instalacije$/.test(foldText(text));

const TOTAL_WORDS =
  /\b(?:(?:sve)?ukupno|sveukup\w+|ukupn\w+ (?:cijena|iznos|vrijednost)|svega|skupaj|zbroj|meduzbroj|cijena ponude|(?:sub|grand|sous)?[- ]?total|carried forward)\b/g;

const labelWords = (text: string): string => closeUp(foldText(text));

export const saysTotal = (text: string): boolean => labelWords(text).search(TOTAL_WORDS) >= 0;

/** A total's label without the word that makes it one: what it is the total of. */
export const withoutTotalWords = (text: string): string => labelWords(text).replace(TOTAL_WORDS, ' ');

/** For comparing labels: lower case, no punctuation, no leading zeros. */
export const plainWords = (text: string): string =>
  (text.match(/[\p{L}]+|\d+/gu) ?? []).map((word) => word.replace(/^0+(?=\d)/, '')).join(' ');

export const isVatLine = (text: string): boolean =>
  text.length <= 50 && /^\W*(?:iznos |\d+ ?% )?(?:pdv|ddv|vat|porez)\b/.test(foldText(text));

export const includesVat = (text: string): boolean =>
  /(?:\bsa? |\+ ?|\bwith |\b(?:incl|ukljuc)\S* (?:of )?)(?:pdv|vat)/.test(foldText(text));

export function opensRecap(text: string): boolean {
  if (text.length > 250 || !/r ?e ?[kc] ?a ?p|summary/i.test(text)) return false;
  const words = labelWords(text);
  if (/^\W*(?:(?:general|grand|bill) )?summary\W*$/.test(words)) return true;
  const at = words.search(/re[kc]ap(?:itu[al]{2}(?:cija|tion|tif)|\b)/);
  if (at < 0) return false;
  return isUpperCase(text) || /^\W*(?:\w{1,4}\W+)?(?:(?:sve)?ukupna |zbirna )?$/.test(words.slice(0, at));
}

const OPERATION =
  '(?:dobava|nabava|nabavka|doprema|dostava|isporuka|izrada|montaza|ugradnja|ugradba|postava|postavljanje|spajanje|polaganje)';
const STARTS_WITH_OPERATION = new RegExp(`^${OPERATION}\\b`);
const ONLY_OPERATIONS = new RegExp(`^(?:(?:${OPERATION}|i|te)\\b[ ,]*)+:$`);

/** "Ugradnja rubnjaka" reads like an item, where "Rubnjaci" reads like a group of them. */
export const namesOperation = (text: string): boolean => STARTS_WITH_OPERATION.test(opening(text));

/** "Investitor: ...", "Str. 2": printed again at the top of each page. */
export const isPageHeading = (text: string): boolean =>
  text.length <= 200 &&
  /^(?:(?:gradevina|objekt|investitor|narucitelj|lokacija|projektant|z\W*o\W*p|t\W*d)\W*:|(?:str|stranica|list|page)\W*\d+\W*(?:\d+)?$)/.test(
    foldText(text),
  );

/** "Dobava i ugradnja:" says what is done, and leaves the thing to the next line. */
export const isBareOpening = (text: string): boolean =>
  text.length <= 70 && ONLY_OPERATIONS.test(foldText(text));

/** Bills from before 2023 are in kuna. */
export const namesKuna = (text: string): boolean =>
  /\b(?:kn|hrk|kuna\w*)\b/i.test(text) && !/€|eur/i.test(text);
