import { isInside, isLetter, startsRun, stepsAfter } from './item-number';
import { type Line, wholeText } from './line';
import type { Closers } from './totals';
import { firstLine, isUpperCase, looksLikeTitle, namesNothing, namesTrade, opensConditions } from './wording';

/**
 * The part that a row without a quantity plays. A `heading` titles a section. A `lead` starts an item that
 * runs over several rows, or is the text that lettered parts share. `prose` belongs to some description.
 */
export type Role = 'heading' | 'lead' | 'prose';

const CONDITIONS_BEFORE_ITEMS = 2;

const isPlainItem = (line: Line | undefined): boolean => line?.kind === 'item' && !line.number;
const isNamedItem = (line: Line | undefined): boolean =>
  line?.kind === 'item' && !namesNothing(wholeText(line));

/** For each line, the index of the next that is more than unnumbered text. */
function nextLandmarks(lines: readonly Line[]): number[] {
  const next: number[] = [];
  for (let at = lines.length - 1, found = lines.length; at >= 0; at--) {
    next[at] = found;
    if (lines[at]?.kind !== 'text' || lines[at]?.counters) found = at;
  }
  return next;
}

/** Whether the numbering alone shows that a title heads the next row, and is not its neighbour or its start. */
function headsByNumber(line: Line, next: Line | undefined): boolean {
  const [own = [], following] = [line.counters, next?.kind === 'total' ? undefined : next?.counters];
  if (!next || !following || line.aboveHeader || isInside(following, own)) return false;
  if (
    following.length > own.length ||
    (next.kind === 'item' && next.row === line.row + 1 && own.length === 1)
  )
    return true;
  const isListOfTitles = next.kind === 'text' && looksLikeTitle(next.text) && stepsAfter(own, following) > 0;
  return startsRun(following) && !isListOfTitles;
}

function numberedRole(line: Line, next: Line | undefined, lastLetter: Role | undefined): Role {
  const title = firstLine(wholeText(line));
  if (isLetter(line.counters))
    return isPlainItem(next) && (startsRun(line.counters ?? []) || lastLetter !== 'prose') ? 'lead' : 'prose';
  if (opensConditions(title) && next?.kind !== 'item') return 'prose';
  if (!looksLikeTitle(title) || isLetter(next?.counters)) return 'lead';
  if (isPlainItem(next)) return namesTrade(title) && isNamedItem(next) ? 'heading' : 'lead';
  return isUpperCase(title) || namesTrade(title) || headsByNumber(line, next) ? 'heading' : 'lead';
}

interface Surroundings {
  previous: Line | undefined;
  previousRole: Role | undefined;
  /** The unnumbered text between this line and the landmark. */
  between: readonly Line[];
  /** The next numbered line, item or total, and the line after it. */
  landmark: Line | undefined;
  afterLandmark: Line | undefined;
  landmarkRole: Role | undefined;
  /** The latest number started an item, so this line may be part of its text. */
  insideItem: boolean;
  /** The latest lead still waits for its quantity. */
  awaitsQuantity: boolean;
}

function isUnnumberedHeading(line: Line, around: Surroundings): boolean {
  const { previous, between, landmark, insideItem } = around;
  const text = wholeText(line);
  const upper = isUpperCase(text);
  const following = between[0] ?? landmark;
  const afterSection = previous?.kind === 'total' || !previous || previous.aboveHeader;
  const setApart =
    afterSection || line.afterBlank || previous.kind === 'item' || around.previousRole === 'heading';
  const trailsItem = previous?.kind === 'item' && !line.afterBlank && following?.afterBlank;
  if (!landmark || landmark.kind === 'total') return !insideItem && !landmark && setApart;

  if (landmark.counters && !isLetter(landmark.counters)) {
    if (!setApart || trailsItem || (around.awaitsQuantity && !upper)) return false;
    if (around.landmarkRole === 'heading')
      return (
        upper &&
        between.length === 0 &&
        !around.awaitsQuantity &&
        (afterSection || around.previousRole !== 'prose')
      );
    const limit = afterSection
      ? Infinity
      : upper || !insideItem
        ? CONDITIONS_BEFORE_ITEMS
        : line.afterBlank
          ? 1
          : 0;
    return between.length <= limit && (upper || line.afterBlank || /^\p{Lu}/u.test(text));
  }
  if (insideItem)
    return upper && between.length === 0 && isNamedItem(landmark) && isNamedItem(around.afterLandmark);
  if (!setApart) return false;
  if (isNamedItem(landmark)) return true;
  // Over a row that only measures, the first title is that item's own.
  return (
    between.length > 0 &&
    (namesTrade(text) || looksLikeTitle(between[0]?.text ?? '') || (upper && between.length > 1))
  );
}

/** Text right above an a) is shared by the parts, unless an item's number already leads them. */
function isSharedText(around: Surroundings, lettersRestart: () => boolean): boolean {
  const { between, landmark } = around;
  const startsParts =
    between.length === 0 &&
    landmark?.kind === 'item' &&
    isLetter(landmark.counters) &&
    startsRun(landmark.counters ?? []);
  return startsParts && (!around.awaitsQuantity || lettersRestart());
}

export function assignRoles(
  lines: readonly Line[],
  closers: Closers,
  headerRepeats: boolean,
): Map<Line, Role> {
  const roles = new Map<Line, Role>();
  const landmarks = nextLandmarks(lines);
  let lastLetter: Role | undefined;
  for (const [at, line] of lines.entries()) {
    if (line.kind === 'text' && closers.has(line)) roles.set(line, 'heading');
    else if (line.kind === 'text' && line.counters)
      roles.set(line, numberedRole(line, lines[landmarks[at] ?? 0], lastLetter));
    if (line.counters) lastLetter = isLetter(line.counters) ? roles.get(line) : undefined;
  }

  const lettersRestart = (from: number): boolean => {
    for (let at = landmarks[from] ?? lines.length; at < lines.length; at = landmarks[at] ?? lines.length) {
      const counters = lines[at]?.counters ?? ['b'];
      if (!isLetter(counters) || startsRun(counters)) return isLetter(counters);
    }
    return false;
  };

  let [insideItem, awaitsQuantity, sectionTitle] = [false, false, ''];
  for (const [at, line] of lines.entries()) {
    if (line.kind === 'text' && !roles.has(line)) {
      const next = landmarks[at] ?? lines.length;
      const [previous, landmark] = [lines[at - 1], lines[next]];
      const around: Surroundings = {
        previous,
        previousRole: previous && roles.get(previous),
        between: lines.slice(at + 1, Math.min(next, at + 2 + CONDITIONS_BEFORE_ITEMS)),
        landmark,
        afterLandmark: lines[next + 1],
        landmarkRole: landmark && roles.get(landmark),
        insideItem,
        awaitsQuantity,
      };
      // Above the header stands the document's title, unless each section has its own header.
      const mayHead =
        !line.aboveHeader ||
        (headerRepeats && !lines[at + 1]?.aboveHeader && around.landmarkRole !== 'heading');
      // After its conditions, a section's title is often printed again.
      if (
        mayHead &&
        line.text !== sectionTitle &&
        looksLikeTitle(wholeText(line)) &&
        isUnnumberedHeading(line, around)
      )
        roles.set(line, 'heading');
      else if (
        !line.aboveHeader &&
        !namesNothing(line.text) &&
        isSharedText(around, () => lettersRestart(next))
      )
        roles.set(line, 'lead');
      else roles.set(line, 'prose');
    }
    const role = roles.get(line);
    if (role === 'heading' && line.counters) sectionTitle = line.text;
    if (line.kind === 'total' || (role === 'heading' && line.counters)) insideItem = awaitsQuantity = false;
    else if (line.number && role !== 'prose' && !line.aboveHeader)
      [insideItem, awaitsQuantity] = [true, role === 'lead'];
    else if (line.kind === 'item') awaitsQuantity = false;
  }
  return roles;
}
