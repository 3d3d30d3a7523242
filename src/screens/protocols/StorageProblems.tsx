import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { useApp } from '../../services/appContext';
import type { UnreadableRecord } from '../../services/stores/protocolRecords';
import type { Deletion } from './DeleteDialog';

const CAUSES: Record<UnreadableRecord['cause'], string> = {
  damaged:
    'Its record is damaged, so it gives no doses. It has been kept. Import it again from a shared file, or enter it anew.',
  newer:
    'It was saved by a newer version of Tierline, so it gives no doses. It has been kept, and will open once the app is updated.',
};

export function StorageProblems({ onDelete }: { onDelete: (deletion: Deletion) => void }): ReactNode {
  const { status, unreadable, loadAll } = useStore(useApp().protocols);
  return (
    <>
      {status === 'failed' && (
        <Callout
          tint="red"
          title="Your protocols could not be read"
          text="The device’s storage did not answer. Nothing has been changed."
        >
          <Button label="Try again" look="outlined" compact onPress={() => void loadAll()} />
        </Callout>
      )}
      {unreadable.map(({ key, name, cause }) => (
        <Callout
          key={key}
          tint="red"
          title={`${name === null ? 'A protocol' : `“${name}”`} cannot be opened`}
          text={CAUSES[cause]}
          testID="unreadable-record"
        >
          <Button
            label="Delete this record"
            look="outlined"
            compact
            onPress={() => onDelete({ recordKey: key, name })}
          />
        </Callout>
      ))}
    </>
  );
}
