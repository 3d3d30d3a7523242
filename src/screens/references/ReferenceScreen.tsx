import { useState, type ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Heading, Text } from '../../components/base/Text';
import { Screen } from '../../components/layout/Screen';
import { ProtocolOverview } from '../../components/protocols/ProtocolOverview';
import { useApp, useProtocol } from '../../services/appContext';
import { printReviewSheet } from '../../services/exchange';
import type { ScreenProps } from '../navigation/routes';

export function ReferenceScreen({ navigation, route }: ScreenProps<'Reference'>): ReactNode {
  const app = useApp();
  const protocol = useProtocol(route.params.id);
  const [problem, setProblem] = useState<string | null>(null);
  // A protocol is deleted on another tab, and leaving this tab closes this screen.
  if (!protocol) return null;

  const { publication } = protocol;
  const copy = (): void =>
    navigation.navigate('protocols', {
      screen: 'Editor',
      params: { id: app.services.newId(), copyOf: protocol.id },
      initial: false,
    });
  const print = (): void =>
    void printReviewSheet(app, protocol).then((printed) => setProblem(printed.ok ? null : printed.message));
  return (
    <Screen
      title="Reference"
      onBack={navigation.goBack}
      action={<Button label="Copy" icon="copy" compact onPress={copy} testID="reference-copy" />}
      message={problem === null ? null : { tint: 'red', text: problem }}
    >
      <Heading>{protocol.name}</Heading>
      <ProtocolOverview protocol={protocol} />
      {publication && (
        <Card testID="protocol-provenance">
          <Text strong>Provenance</Text>
          <Text variant="small" color="muted">
            {`${publication.provenance} Table version ${publication.tableVersion}.`}
          </Text>
        </Card>
      )}
      <Button label="Print review sheet" icon="print" onPress={print} testID="print-sheet" />
    </Screen>
  );
}
