import { memo, type ReactNode } from 'react';
import type { Arrival, Resolution } from '../../utils/exchange/importPlan';
import { formatDateTime } from '../../utils/format';
import { checkCodeOf } from '../../utils/protocol/checkCode';
import type { Protocol } from '../../utils/protocol/schema';
import { Callout } from '../base/Callout';
import { Card } from '../base/Card';
import { FactList } from '../base/FactList';
import { Box } from '../base/primitives';
import { Heading, Text } from '../base/Text';
import { choicesOf } from '../fields/choice';
import { Segmented } from '../fields/Segmented';
import { Section } from '../layout/Section';
import { ProtocolOverview } from './ProtocolOverview';

const RESOLUTIONS = choicesOf<Resolution>({ keepBoth: 'Keep both', replace: 'Replace mine' });

interface Props {
  arrival: Arrival;
  resolution: Resolution;
  onResolve: (protocolId: string, resolution: Resolution) => void;
}

function edition(protocol: Protocol): string {
  return `${formatDateTime(protocol.updatedAt)}\n${checkCodeOf(protocol)}`;
}

export const ArrivalCard = memo(function ArrivalCard({ arrival, resolution, onResolve }: Props): ReactNode {
  const { protocol } = arrival;
  return (
    <Section title={protocol.name}>
      {arrival.kind === 'same' && (
        <Callout tint="accent" text="This device already has this protocol, unchanged." />
      )}
      {arrival.kind === 'changed' && arrival.isOlder && (
        <Callout tint="amber" text="The file is older than the protocol on this device." />
      )}
      {arrival.kind === 'changed' && (
        <Card testID="import-changes">
          <Heading level={3}>Already here, with differences</Heading>
          {[
            { label: 'Last edit and check code', before: edition(arrival.stored), after: edition(protocol) },
            ...arrival.changes,
          ].map(({ label, before, after }) => (
            <Box key={label} testID="import-change">
              <Text variant="label" color="accent">
                {label}
              </Text>
              <FactList
                dense
                facts={[
                  { label: 'On this device', value: before },
                  { label: 'In the file', value: after },
                ]}
              />
            </Box>
          ))}
          <Segmented
            label="On import"
            value={resolution}
            choices={RESOLUTIONS}
            basis={100}
            onChange={(chosen) => onResolve(protocol.id, chosen)}
            testID="import-resolution"
          />
        </Card>
      )}
      <ProtocolOverview protocol={protocol} />
    </Section>
  );
});
