import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { ListScreen } from '../../components/layout/ListScreen';
import { ArrivalCard } from '../../components/protocols/ArrivalCard';
import { useApp } from '../../services/appContext';
import { present } from '../../utils/collections';
import { planImport, protocolsToStore, type Arrival, type Resolution } from '../../utils/exchange/importPlan';
import { formatCount, formatList } from '../../utils/format';
import type { ScreenProps } from '../navigation/routes';

function summaryOf(arrivals: Arrival[]): string {
  const part = (kind: Arrival['kind'], words: string): string | false => {
    const count = arrivals.filter((arrival) => arrival.kind === kind).length;
    return count > 0 && `${count} ${words}`;
  };
  const parts = present([part('new', 'new'), part('changed', 'changed'), part('same', 'already here')]);
  return `This file holds ${formatCount(arrivals.length, 'protocol')}: ${formatList(parts)}. Nothing is saved until you tap Import. Compare each check code with the author’s first.`;
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { protocols, services } = useApp();
  const [arrivals] = useState(() => planImport(route.params.protocols, protocols.getState().custom));
  const [resolutions, setResolutions] = useState<Record<string, Resolution>>({});
  const [problem, setProblem] = useState<string | null>(null);
  const importing = useRef(false);
  const resolve = useCallback(
    (id: string, resolution: Resolution) => setResolutions((chosen) => ({ ...chosen, [id]: resolution })),
    [],
  );

  async function confirm(): Promise<void> {
    if (importing.current) return;
    importing.current = true;
    const incoming = protocolsToStore(arrivals, resolutions, services.newId);
    if (incoming.length === 0)
      return navigation.popTo('Protocols', { news: 'Already up to date. Nothing was changed.' });
    const saved = await protocols.getState().save(incoming);
    if (saved.ok)
      return navigation.popTo('Protocols', { news: `${formatCount(incoming.length, 'protocol')} imported.` });
    importing.current = false;
    setProblem(saved.message);
  }

  return (
    <ListScreen
      title="Review file"
      onBack={navigation.goBack}
      action={
        <Button
          label="Import"
          look="primary"
          compact
          onPress={() => void confirm()}
          testID="import-confirm"
        />
      }
      message={problem === null ? null : { tint: 'red', text: problem }}
      list={{
        data: arrivals,
        extraData: resolutions,
        initialNumToRender: 1,
        maxToRenderPerBatch: 1,
        keyExtractor: ({ protocol }) => protocol.id,
        ListHeaderComponent: (
          <Text variant="small" color="muted" testID="import-summary">
            {summaryOf(arrivals)}
          </Text>
        ),
        renderItem: ({ item }) => (
          <ArrivalCard
            arrival={item}
            resolution={resolutions[item.protocol.id] ?? 'keepBoth'}
            onResolve={resolve}
          />
        ),
      }}
    />
  );
}
