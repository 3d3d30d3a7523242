import type { ReactNode } from 'react';
import { RowCard } from '../../components/base/RowCard';
import { ListRow } from '../../components/base/ListRow';
import { Heading } from '../../components/base/Text';
import { Column } from '../../components/layout/Row';
import { ListScreen } from '../../components/layout/ListScreen';
import { Section } from '../../components/layout/Section';
import { useApp, useCustomProtocols } from '../../services/appContext';
import { BUILT_INS } from '../../services/builtIns';
import type { Protocol } from '../../utils/protocol/schema';
import { targetInWords } from '../../utils/wording/protocol';
import type { ScreenProps } from '../navigation/routes';

export function NewProtocolScreen({ navigation }: ScreenProps<'NewProtocol'>): ReactNode {
  const { newId } = useApp().services;
  const custom = useCustomProtocols();
  const start = (copyOf?: string): void => navigation.replace('Editor', { id: newId(), copyOf });
  const row = (protocol: Protocol): ReactNode => (
    <ListRow
      key={protocol.id}
      title={protocol.name}
      detail={targetInWords(protocol)}
      onPress={() => start(protocol.id)}
      testID={`new-copy-${protocol.id}`}
    />
  );
  const header = (
    <Column>
      <Section title="From your sheet">
        <RowCard>
          <ListRow
            icon="blank"
            title="Start blank"
            detail="Type the sheet in, or paste its table"
            onPress={() => start()}
            testID="new-blank"
          />
        </RowCard>
      </Section>
      <Section title="Copy a built-in protocol">
        <RowCard>{BUILT_INS.map(row)}</RowCard>
      </Section>
      {custom.length > 0 && <Heading>Copy a custom protocol</Heading>}
    </Column>
  );
  return (
    <ListScreen
      title="New protocol"
      onBack={navigation.goBack}
      list={{
        data: custom,
        initialNumToRender: 3,
        ListHeaderComponent: header,
        renderItem: ({ item }) => <RowCard>{row(item)}</RowCard>,
      }}
    />
  );
}
