import type { BoqNode } from '../../models';
import { applyOperations } from '../apply';
import { BoqDraft } from '../draft';
import { type NewNodeInput, type OperationInput, operations } from '../operations';
import { type Outline, outlineOf, type OutlineRow, rowTitle } from '../outline';

const CONTEXT = {
  boq: { id: 'b', company_id: 'c', project_id: 'p', locked: false },
  actor: { role: 'estimator' as const },
  libraryPrice: () => null,
};

const idAt = (index: number): string => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** A bill for tests, written as `A(a b B(c)) d`: capitals are sections, with their rows in brackets. */
export class TestBill {
  private readonly draft = new BoqDraft(new Map<string, BoqNode>());

  constructor(sketch: string, fields: Record<string, Partial<NewNodeInput>> = {}) {
    const nodes: NewNodeInput[] = [];
    const parents: (string | undefined)[] = [];
    for (const [token] of sketch.matchAll(/\w+|[()]/g)) {
      const kind = /^[A-Z]/.test(token) ? 'section' : 'item';
      if (token === '(') parents.push(nodes.at(-1)?.id);
      else if (token === ')') parents.pop();
      else
        nodes.push({
          id: idAt(nodes.length),
          parent_id: parents.at(-1),
          kind,
          short_text: token,
          ...fields[token],
        });
    }
    this.apply([{ type: 'insert', parent_id: null, nodes }]);
  }

  get outline(): Outline {
    return outlineOf(this.draft.nodes.values());
  }

  get rows(): OutlineRow[] {
    return this.outline.rows;
  }

  get titles(): string[] {
    return this.rows.map(rowTitle);
  }

  get sketch(): string {
    const under = (parentId: string | null): string =>
      this.rows
        .filter(({ node }) => node.parent_id === parentId)
        .map(({ node, descendants }) => node.short_text + (descendants ? `(${under(node.id)})` : ''))
        .join(' ');
    return under(null);
  }

  row(name: string): OutlineRow {
    const row = this.rows.find(({ node }) => node.short_text === name);
    if (!row) throw new Error(`The bill has no row ${name}.`);
    return row;
  }

  ids(...names: string[]): Set<string> {
    return new Set(names.map((name) => this.row(name).node.id));
  }

  /** Returns the batch that undoes it. */
  apply(batch: OperationInput[]): OperationInput[] {
    return applyOperations(this.draft, operations.parse(batch), CONTEXT);
  }
}
