import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/base/ConfirmDialog';
import { useApp } from '../../services/appContext';
import { protocolKey } from '../../services/stores/keys';
import type { Attempt } from '../../utils/attempt';
import type { Protocol } from '../../utils/protocol/schema';

export const DELETED = 'Protocol deleted.';

export interface Deletion {
  recordKey: string;
  name: string | null;
}

export function deletionOf({ id, name }: Protocol): Deletion {
  return { recordKey: protocolKey(id), name };
}

interface Props extends Deletion {
  onClose: () => void;
  onResult: (attempt: Attempt) => void;
}

export function DeleteDialog({ recordKey, name, onClose, onResult }: Props): ReactNode {
  const { protocols, services } = useApp();
  async function remove(): Promise<void> {
    onClose();
    const attempt = await protocols.getState().removeRecord(recordKey);
    if (attempt.ok) services.haptics.deleted();
    onResult(attempt);
  }
  return (
    <ConfirmDialog
      title="Delete this protocol?"
      text={`${name === null ? 'It' : `“${name}”`} will be removed from this device. This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={() => void remove()}
      onCancel={onClose}
    />
  );
}
