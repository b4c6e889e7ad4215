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
import type { Line } from './line';
import type { Role } from './roles';
import type { Closers } from './totals';
import { isUpperCase } from './wording';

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
export const hasItems = (block: Block): boolean => block.role === 'item' || block.children.some(hasItems);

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

  /** An empty heading takes what follows: "2. ZEMLJANI RADOVI" over item 3 is no run of two. */
  private adopts({ line, role }: Block): boolean {
    const { top } = this;
    if (!isHeading(top) || top.closed || top.children.length > 0 || !top.line) return false;
    if (!top.line.counters) return true;
    const counters = line?.counters ?? [];
    const isNextOfItsRun = stepsAfter(counters, top.line.counters) === 1;
    return (
      role !== 'heading' && (!isNextOfItsRun || (counters.length === 1 && !isUpperCase(line?.text ?? '')))
    );
  }

  /** The depth of the block that this number follows on. A heading follows a heading where it can. */
  private predecessorOf(counters: Counters, heading: boolean): number {
    const steps = (block: Block | undefined): number => stepsAfter(counters, countersOf(block));
    const alike = (block: Block): boolean =>
      isHeading(block) === heading && sameStyle(counters, countersOf(block));
    const exact = this.deepest((block) => steps(block) === 1 && alike(block));
    if (exact >= 0) return exact;
    const unlike = this.deepest((block) => steps(block) === 1);
    const nearer = this.deepest(alike);
    // Where rows are simply counted, a heading's first item has the number after its own.
    const peer = this.blocks[nearer];
    if (
      heading &&
      peer &&
      steps(peer) > 0 &&
      stepsAfter(countersOf(peer.children[0]), countersOf(peer)) === 1
    )
      return nearer;
    return unlike >= 0 && nearer > unlike && (!heading || steps(this.blocks[nearer]) > 0) ? nearer : unlike;
  }

  /** Under the section whose number this one carries on, or under an unnumbered heading there. */
  private outerOf(counters: Counters): number {
    let depth = this.deepest((block) => !block.closed && isInside(counters, countersOf(block)), this.floor);
    while (depth >= 0 && isUnnumberedHeading(this.blocks[depth + 1]) && !this.blocks[depth + 1]?.closed)
      depth++;
    return depth;
  }

  /** For a number that neither follows on another nor extends one: a new run, or a slip of the author's. */
  private parentOfStranger(line: Line, counters: Counters, heading: boolean): number {
    const { top } = this;
    const last = this.blocks.length - 1;
    const isEmptyHeading = last > 0 && isHeading(top) && !top.closed && !hasItems(top);
    const repeatsTop = sameNumber(counters, countersOf(top)) && top.line?.text === line.text;
    const beforeTop = this.blocks[last - 1]?.children.at(-2);
    const endsConditions =
      beforeTop && !hasItems(beforeTop) && stepsAfter(countersOf(top), countersOf(beforeTop)) > 0;
    if (isEmptyHeading && !repeatsTop && (!heading || (startsRun(counters) && !endsConditions))) return last;

    const alike = (block: Block): boolean =>
      isHeading(block) === heading && sameStyle(counters, countersOf(block));
    const earlier = this.deepest((block) => alike(block) && stepsAfter(counters, countersOf(block)) > 0);
    const peer = earlier >= 0 ? earlier : this.deepest(alike);
    if (peer >= 0) return peer - 1;
    if (!heading) return this.deepestOpen(isHeading);
    if (isEmptyHeading) return endsConditions ? last - 1 : last;
    const holder = this.deepest((block) => isHeading(block) && block.line?.counters !== undefined);
    return holder >= 0 ? holder - 1 : this.floor;
  }

  parentOfNumbered(block: Block): number {
    const { line } = block;
    const counters = countersOf(block);
    const outer = this.outerOf(counters);
    // 2.3. after an empty 2.1. skips a number, and is not inside it.
    const isBesideTop = counters.length > 1 && stepsAfter(counters, countersOf(this.top)) > 0;
    if (!line || (this.adopts(block) && !isBesideTop)) return this.blocks.length - 1;
    const predecessor = this.predecessorOf(counters, isHeading(block));
    if (predecessor >= 0) return predecessor - 1;
    if (outer >= 0) return outer;
    return isLetter(counters) ? this.deepestOpen() : this.parentOfStranger(line, counters, isHeading(block));
  }

  /** Where the rows under it would go, but beside the unnumbered blocks that it takes over from. */
  parentOfUnnumbered(block: Block, following: readonly Block[]): number {
    const table = block.line?.inHeader ? this.deepest((other) => Boolean(other.line?.inHeader)) : -1;
    if (table >= 0) return table - 1;
    const run = following.findIndex((next) => !isUnnumberedHeading(next));
    const first = following[run];
    const isNumbered = first?.line?.counters && !isLetter(first.line.counters);
    let depth = isNumbered ? this.parentOfNumbered(first) : this.deepestOpen();
    const replaced = isHeading(block) ? Math.max(run, 0) + 1 : Number(this.blocks[depth]?.role === 'lead');
    for (let left = replaced; left > 0 && depth > this.floor; left--) {
      const holder = this.blocks[depth] as Block;
      if (holder.line?.counters || holder.children.length === 0) break;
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

  const blocks = lines.flatMap((line): Block[] => {
    const role = line.kind === 'item' ? 'item' : roles.get(line);
    if (!role || role === 'prose') return [];
    return [
      {
        line,
        role,
        before: [],
        after: [],
        children: [],
        closesAt: closers.get(line)?.row,
        closed: role === 'item',
      },
    ];
  });

  let next = 0;
  for (const line of lines) {
    const block = blocks[next];
    if (line.kind === 'total') {
      endProse();
      path.close(line);
    } else if (block?.line !== line) prose.push(line);
    else {
      next++;
      [block.before, prose] = [prose, []];
      if (line.counters) path.add(block, path.parentOfNumbered(block));
      else if (block.role === 'item') path.add(block, path.parentOfItem());
      else path.add(block, path.parentOfUnnumbered(block, blocks.slice(next, next + DEEPEST)));
    }
  }
  endProse();
  return root;
}
