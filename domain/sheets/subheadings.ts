import { foldText } from '../text';
import { wholeText } from './line';
import type { Block } from './nesting';
import { namesOperation } from './wording';

const isSubheading = ({ role, line, closesAt }: Block): boolean =>
  role === 'heading' && line !== undefined && !line.number && closesAt === undefined;

const stemsOf = (block: Block | undefined): string[] =>
  foldText(block?.line ? wholeText(block.line) : '').match(/(?<!\p{L})\p{L}{3,4}/gu) ?? [];

/** "GUMENA PODLOGA" over a rubber surface and then road signs: its words come back in the first row alone. */
function namesFirstAlone(heading: Block, [first, second]: Block[]): boolean {
  const stems = stemsOf(heading);
  const repeatedIn = (block: Block | undefined): number => {
    const own = new Set(stemsOf(block));
    return stems.filter((stem) => own.has(stem)).length;
  };
  return repeatedIn(first) > stems.length / 2 && second !== undefined && repeatedIn(second) === 0;
}

/**
 * "Ugradnja umjetne trave", right above one item in the middle of a numbered run, with no other subheading in its
 * section, is that item's own title, as is one that names that item alone. Returns the rows that it had taken, the first with the title as its text.
 */
function withoutItemTitle(heading: Block): Block[] | undefined {
  const titles = [heading];
  for (let last = heading; last.children.length === 1 && last.children.every(isSubheading);)
    titles.push((last = last.children[0] as Block));
  const { children, after } = titles.at(-1) as Block;
  const [first, second] = children;
  if (!first?.line?.counters || after.length > 0) return undefined;
  const adjoins = !first.line.afterBlank && second?.line?.afterBlank;
  const isItsOperation = adjoins && namesOperation(heading.line?.text ?? '');
  if (!isItsOperation && !namesFirstAlone(heading, children)) return undefined;
  first.before = [
    ...titles.flatMap(({ before, line }) => [...before, ...(line ? [line] : [])]),
    ...first.before,
  ];
  return children;
}

/** Nothing ends an unnumbered subheading but the next one, so a lone one is checked against the rows it took. */
export function settleSubheadings(parent: Block): void {
  const { children } = parent;
  const at = children.findIndex(isSubheading);
  const isLone = at > 0 && at === children.length - 1 && children[at - 1]?.line?.counters;
  const freed = isLone && withoutItemTitle(children[at] as Block);
  if (freed) parent.children = [...children.slice(0, at), ...freed];
  parent.children.forEach(settleSubheadings);
}
