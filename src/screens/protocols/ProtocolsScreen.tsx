import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Button } from '../../components/base/Button';
import type { Message } from '../../components/base/Callout';
import { EmptyState } from '../../components/base/EmptyState';
import { Loading } from '../../components/base/Loading';
import { Column, Row } from '../../components/layout/Row';
import { ListScreen } from '../../components/layout/ListScreen';
import { ProtocolRow } from '../../components/protocols/ProtocolRow';
import { useApp } from '../../services/appContext';
import { pickProtocols, shareProtocols } from '../../services/exchange';
import { memoize } from '../../utils/memoize';
import type { Protocol } from '../../utils/protocol/schema';
import type { ScreenProps } from '../navigation/routes';
import { DeleteDialog, DELETED, deletionOf, type Deletion } from './DeleteDialog';
import { StorageProblems } from './StorageProblems';

const latestFirst = memoize((protocols: Protocol[]) =>
  [...protocols].sort((a, b) => (a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1)),
);

export function ProtocolsScreen({ navigation, route }: ScreenProps<'Protocols'>): ReactNode {
  const app = useApp();
  const { custom, status } = useStore(app.protocols);
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const [message, setMessage] = useState<Message | null>(null);
  const news = route.params?.news;
  const open = useCallback(({ id }: Protocol) => navigation.navigate('Editor', { id }), [navigation]);
  const askToDelete = useCallback((protocol: Protocol) => setDeletion(deletionOf(protocol)), []);
  const create = (): void => navigation.navigate('NewProtocol');

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setMessage(null);
        if (news) navigation.setParams({ news: undefined });
      }),
    [navigation, news],
  );

  async function importFile(): Promise<void> {
    const picked = await pickProtocols(app);
    if (picked?.ok) navigation.navigate('Import', { protocols: picked.value });
    else if (picked) setMessage({ tint: 'red', text: `${picked.message} Nothing was imported.` });
  }

  async function shareAll(): Promise<void> {
    const shared = await shareProtocols(app, custom);
    if (!shared.ok) setMessage({ tint: 'red', text: shared.message });
    else
      setMessage(
        shared.value > 1
          ? { tint: 'accent', text: `These protocols fill ${shared.value} files. Import each of them.` }
          : null,
      );
  }

  const importButton = (
    <Button
      label={custom.length > 0 ? 'Import' : 'Import a file'}
      icon="import"
      disabled={status !== 'ready'}
      onPress={() => void importFile()}
      testID="protocols-import"
    />
  );
  const header = (
    <Column>
      {custom.length > 0 && (
        <Row basis={136}>
          {importButton}
          <Button
            label="Share all"
            icon="share"
            disabled={status !== 'ready'}
            onPress={() => void shareAll()}
            testID="protocols-share-all"
          />
        </Row>
      )}
      <StorageProblems onDelete={setDeletion} />
      {status === 'loading' && <Loading label="Loading protocols" />}
      {status === 'ready' && custom.length === 0 && (
        <EmptyState
          icon="protocols"
          title="No custom protocols. Copy a built-in one to start."
          text="Enter your hospital’s sheet once, have it checked, and share it with every phone on the ward."
        >
          <Button label="Choose one to copy" icon="copy" look="primary" onPress={create} />
          {importButton}
        </EmptyState>
      )}
    </Column>
  );

  return (
    <GestureHandlerRootView>
      <ListScreen
        title="Protocols"
        action={
          <Button label="New" icon="add" look="primary" compact onPress={create} testID="protocols-new" />
        }
        message={message ?? (news ? { tint: 'green', text: news } : null)}
        list={{
          data: latestFirst(custom),
          initialNumToRender: 5,
          ListHeaderComponent: header,
          renderItem: ({ item }) => <ProtocolRow protocol={item} onOpen={open} onDelete={askToDelete} />,
        }}
      />
      {deletion && (
        <DeleteDialog
          {...deletion}
          onClose={() => setDeletion(null)}
          onResult={(attempt) =>
            setMessage(attempt.ok ? { tint: 'green', text: DELETED } : { tint: 'red', text: attempt.message })
          }
        />
      )}
    </GestureHandlerRootView>
  );
}
