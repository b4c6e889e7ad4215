import type { Row, RowInput } from '@cbq/domain/models';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from './attempt';

type Lined = 'invoices' | 'stock-docs';

export interface LineEdit<Line> {
  title: string;
  save: (line: Line) => void;
  /** Asks first, and resolves to whether the line is gone. A new line has none. */
  remove: (() => Promise<boolean>) | undefined;
}

/** Edits a draft's line at `index`, or adds one past the end. */
export function useLineEdit<R extends Lined>(
  resource: R,
  draft: Row<R>,
  index: number,
): LineEdit<NonNullable<RowInput<R>['lines']>[number]> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  // As the form opened on it: someone else's change must raise a conflict, not move another line under `index`.
  const [opened] = useState(draft);
  const title = t('common.line', { position: index + 1 });

  const replaceWith = (...replacement: unknown[]): void => {
    const lines = [...opened.lines.slice(0, index), ...replacement, ...opened.lines.slice(index + 1)];
    workspace.update(resource, opened, { lines } as Partial<RowInput<R>>);
  };
  const remove = async (): Promise<boolean> => {
    const question = { title: t('common.deleteTitle', { name: title }), confirmLabel: t('common.delete') };
    return (await confirm({ ...question, danger: true })) && attempt(() => replaceWith());
  };
  return { title, save: replaceWith, remove: index < opened.lines.length ? remove : undefined };
}
