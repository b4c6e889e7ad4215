import { LIMITS } from '../limits';
import {
  type Counters,
  isInside,
  isLetter,
  sameNumber,
  sameStyle,
  startsRun,
  stepsAfter,
} from './item-number';
import type { Line } from './lines';
import type { Role } from './roles';
import type { Closers } from './totals';

/** A heading, lead or item with what stands under it. The sheet itself is the block without a line. */
export interface Block {
  line?: Line;
  role: 'heading' | 'lead' | 'item';
  /** The prose between the block before and this one. */
  before: Line[];
  /** The prose that ends it, before a subtotal or the end of the sheet. */
  after: Line[];
  children: Block[];
  /** The row of the subtotal that names it. */
  closesAt?: number;
  /** It takes no more rows, and stays on the path only so that its successor finds its level. */
  closed: boolean;
}

/** Leaves room for the sheet's own section, and for one that the import goes into. */
const DEEPEST = LIMITS.sectionLevels - 1;

const countersOf = (block: Block | undefined): Counters => block?.line?.counters ?? [];
const isHeading = (block: Block): boolean => block.role === 'heading';
const isUnnumberedHeading = (block: Block | undefined): boolean =>
  block?.role === 'heading' && block.line !== undefined && !block.line.counters;
const hasItems = (block: Block): boolean => block.role === 'item' || block.children.some(hasItems);

/** The blocks from the sheet down to the latest row. Each method answers with the depth of a new block's parent. */
class Path {
  readonly blocks: Block[];

  constructor(root: Block) {
    this.blocks = [root];
  }

  get top(): Block {
    return this.blocks.at(-1) as Block;
  }

  /** A section that a subtotal further down names cannot be left before it. */
  private get floor(): number {
    return Math.max(
      0,
      this.blocks.findLastIndex((block) => block.closesAt !== undefined && !block.closed),
    );
  }

  private deepest(test: (block: Block, depth: number) => boolean, from = this.floor + 1): number {
    return this.blocks.findLastIndex((block, depth) => depth >= from && test(block, depth));
  }

  private deepestOpen(test: (block: Block) => boolean = () => true): number {
    return Math.max(
      this.floor,
      this.deepest((block) => !block.closed && test(block)),
    );
  }

  /** An empty heading takes what follows, unless it is one of a run of conditions. */
  private adopts(counters: Counters, heading: boolean): boolean {
    const { top } = this;
    if (!isHeading(top) || top.closed || top.children.length > 0 || !top.line) return false;
    if (!top.line.counters) return true;
    return !heading && stepsAfter(counters, countersOf(top)) !== 1;
  }

  private siblingOf(counters: Counters, heading: boolean): number {
    const steps = (block: Block): number => stepsAfter(counters, countersOf(block));
    const alike = (block: Block): boolean => isHeading(block) === heading;
    const exact = this.deepest((block) => steps(block) === 1 && alike(block));
    if (exact >= 0) return exact;
    const unlike = this.deepest((block) => steps(block) === 1);
    const nearer = this.deepest((block) => alike(block) && sameStyle(counters, countersOf(block)));
    const isEmpty =
      unlike >= 0 && !heading && this.blocks[unlike] === this.top && isHeading(this.top) && !this.top.closed;
    return unlike >= 0 && nearer > unlike && (!heading || steps(this.blocks[nearer] as Block) > 0)
      ? nearer
      : isEmpty && counters.length === 1
        ? -1
        : unlike;
  }

  /** Under the section whose number this one carries on, or under an unnumbered heading there. */
  private outerOf(counters: Counters): number {
    let depth = this.deepest((block) => !block.closed && isInside(counters, countersOf(block)), this.floor);
    while (depth >= 0 && isUnnumberedHeading(this.blocks[depth + 1]) && !this.blocks[depth + 1]?.closed)
      depth++;
    return depth;
  }

  parentOfNumbered(counters: Counters, heading: boolean): number {
    const last = this.blocks.length - 1;
    if (this.adopts(counters, heading)) return last;
    const sibling = this.siblingOf(counters, heading);
    if (sibling >= 0) return sibling - 1;
    const outer = this.outerOf(counters);
    if (outer >= 0) return outer;
    if (isLetter(counters)) return this.deepestOpen();

    const { top } = this;
    const isEmptyHeading = last > 0 && isHeading(top) && !top.closed && !hasItems(top);
    const repeats = sameNumber(counters, countersOf(top)) && top.line?.text === this.incoming;
    const endsEmptyRun = this.blocks[last - 1]?.children
      .slice(-2, -1)
      .some((block) => !hasItems(block) && stepsAfter(countersOf(top), countersOf(block)) > 0);
    const alike = (block: Block): boolean =>
      isHeading(block) === heading && sameStyle(counters, countersOf(block));
    if (isEmptyHeading && !repeats && (!heading || (startsRun(counters) && !endsEmptyRun))) return last;
    const earlier = this.deepest((block) => alike(block) && stepsAfter(counters, countersOf(block)) > 0);
    const peer = earlier >= 0 ? earlier : this.deepest(alike);
    if (peer >= 0) return peer - 1;
    if (!heading) return this.deepestOpen(isHeading);
    if (isEmptyHeading) return endsEmptyRun ? last - 1 : last;
    // A new kind of heading after items: beside the heading that held them.
    const holder = this.deepest((block) => isHeading(block) && block.line?.counters !== undefined);
    return holder >= 0 ? holder - 1 : this.floor;
  }

  /** The text of the line that is being placed. */
  incoming = '';

  /** Where the rows that it heads would go, but beside the `replaces` unnumbered headings before it. */
  parentOfUnnumbered(first: Line | undefined, firstIsHeading: boolean, replaces: number): number {
    const numbered = first?.counters && !isLetter(first.counters);
    let depth = numbered ? this.parentOfNumbered(first.counters ?? [], firstIsHeading) : this.deepestOpen();
    for (let left = replaces; left > 0 && depth > this.floor; left--) {
      const block = this.blocks[depth] as Block;
      if (block.line?.counters || block.children.length === 0) break;
      depth--;
    }
    return depth;
  }

  parentOfItem(): number {
    return this.deepestOpen();
  }

  add(block: Block, depth: number): void {
    this.blocks.length = Math.min(depth, block.role === 'item' ? DEEPEST : DEEPEST - 1) + 1;
    this.top.children.push(block);
    this.blocks.push(block);
  }

  /** A subtotal closes the section that it names, or else the innermost. */
  close(total: Line): void {
    const byName = this.blocks.findLastIndex((block) => block.closesAt === total.row);
    const innermost = this.deepest((block) => !block.closed && isHeading(block));
    const from = byName >= 0 ? byName : innermost >= 0 ? innermost : this.floor + 1;
    for (const block of this.blocks.slice(from)) block.closed = true;
    if (byName >= 0) this.blocks.length = byName + 1;
  }
}

/** Depth comes from the numbering, and from the subtotals that name their sections. */
export function nest(lines: readonly Line[], roles: Map<Line, Role>, closers: Closers): Block {
  const root: Block = { role: 'heading', before: [], after: [], children: [], closed: false };
  const path = new Path(root);
  let prose: Line[] = [];
  const endProse = (): void => {
    const holder = path.top.role === 'item' || !path.top.closed ? path.top : path.blocks[path.parentOfItem()];
    holder?.after.push(...prose);
    prose = [];
  };

  for (const [at, line] of lines.entries()) {
    const role = line.kind === 'item' ? 'item' : roles.get(line);
    if (role === 'prose') prose.push(line);
    else if (!role) {
      endProse();
      path.close(line);
    } else {
      path.incoming = line.text;
      let depth: number;
      if (line.counters) depth = path.parentOfNumbered(line.counters, role === 'heading');
      else if (role === 'item') depth = path.parentOfItem();
      else {
        let [next, run] = [at + 1, 1];
        for (
          ;
          lines[next]?.kind === 'text' &&
          (!lines[next]?.counters || roles.get(lines[next] as Line) === 'prose');
          next++
        )
          if (roles.get(lines[next] as Line) === 'heading') run++;
        const first = lines[next];
        depth = path.parentOfUnnumbered(
          first,
          first !== undefined && roles.get(first) === 'heading',
          role === 'heading' ? run : Number(path.blocks[path.parentOfItem()]?.role === 'lead'),
        );
      }
      const closesAt = closers.get(line)?.row;
      path.add(
        { line, role, before: prose, after: [], children: [], closesAt, closed: role === 'item' },
        depth,
      );
      prose = [];
    }
  }
  endProse();
  return root;
}
