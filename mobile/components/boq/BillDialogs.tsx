import { outermost } from '@cbq/domain/boq/editing';
import type { Boq, BoqNode } from '@cbq/domain/models';
import type { ReactNode } from 'react';

import type { Ids } from '@/hooks/boq/id-sets';

import { ExportSheet } from '../exporting/ExportSheet';
import { SaveAsSetSheet } from '../library/SaveAsSetSheet';
import { SaveToLibrarySheet } from '../library/SaveToLibrarySheet';
import { BringRows } from '../sheets/BringRows';
import { AddMenu } from './AddMenu';
import type { BillDialog, EditorParts } from './dialog-props';
import { MoveMenu, MoveToSection } from './MoveDialogs';
import { NodeSheet } from './NodeSheet';
import type { RowCommand } from './row-props';
import { RowMenu } from './RowMenu';

interface BillDialogsProps extends EditorParts {
  boq: Boq;
  dialog: BillDialog;
  onCommand: (node: BoqNode, command: RowCommand) => void;
}

/** The one menu or sheet that is open over the bill. */
export function BillDialogs({ boq, dialog, onCommand, ...parts }: BillDialogsProps): ReactNode {
  const { rows, view, edits, show } = parts;
  const onClose = (): void => show(undefined);
  const sheet = { boqId: boq.id, onClose };
  const inOrder = (ids: Ids): string[] => outermost(rows, ids).map(({ id }) => id);

  switch (dialog.type) {
    case 'add':
      return <AddMenu {...parts} target={dialog.target} />;
    case 'menu':
      return <RowMenu {...parts} ids={dialog.ids} onCommand={onCommand} />;
    case 'move':
      return <MoveMenu {...parts} ids={dialog.ids} />;
    case 'section':
      return <MoveToSection {...parts} ids={dialog.ids} />;
    case 'form':
      return (
        <NodeSheet {...sheet} mayPrice={edits.mayPrice} subject={dialog.subject} onAdded={view.reveal} />
      );
    case 'bring':
      return <BringRows {...sheet} source={dialog.source} target={dialog.target} onInserted={view.reveal} />;
    case 'library':
      return <SaveToLibrarySheet {...sheet} ids={dialog.ids && inOrder(dialog.ids)} />;
    case 'set':
      return <SaveAsSetSheet {...sheet} ids={inOrder(dialog.ids)} />;
    case 'export':
      return <ExportSheet boq={boq} onClose={onClose} />;
  }
}
