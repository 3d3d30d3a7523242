import { useState, type ReactNode } from 'react';
import { memoControl } from '../../components/base/memoControl';
import { Toolbar } from '../../components/protocols/Toolbar';
import { useApp } from '../../services/appContext';
import { printReviewSheet, shareProtocols } from '../../services/exchange';
import type { Attempt } from '../../utils/attempt';
import type { Protocol } from '../../utils/protocol/schema';
import { DeleteDialog, deletionOf } from '../protocols/DeleteDialog';

interface Props {
  protocol: Protocol;
  edited: boolean;
  onProblem: (problem: string | null) => void;
  onDuplicate: () => void;
  onDeleted: () => void;
}

export const SavedProtocolTools = memoControl(function SavedProtocolTools({
  protocol,
  edited,
  onProblem,
  onDuplicate,
  onDeleted,
}: Props): ReactNode {
  const app = useApp();
  const [deleting, setDeleting] = useState(false);
  const report = (attempt: Attempt<unknown>): void => onProblem(attempt.ok ? null : attempt.message);
  // What is handed on must be both what is on screen and what is stored.
  const onceSaved = (act: () => void) => (): void => (edited ? onProblem('Save your edits first.') : act());
  return (
    <>
      <Toolbar
        idPrefix="editor"
        tools={[
          {
            icon: 'share',
            label: 'Share',
            onPress: onceSaved(() => void shareProtocols(app, [protocol]).then(report)),
          },
          {
            icon: 'print',
            label: 'Print',
            onPress: onceSaved(() => void printReviewSheet(app, protocol).then(report)),
          },
          { icon: 'copy', label: 'Copy', onPress: onceSaved(onDuplicate) },
          { icon: 'delete', label: 'Delete', onPress: () => setDeleting(true) },
        ]}
      />
      {deleting && (
        <DeleteDialog
          {...deletionOf(protocol)}
          onClose={() => setDeleting(false)}
          onResult={(attempt) => (attempt.ok ? onDeleted() : report(attempt))}
        />
      )}
    </>
  );
});
