import type { ReactNode } from 'react';
import type { Protocol } from '../../utils/protocol/schema';
import { sourceOf } from '../../utils/protocol/source';
import { allFacts, TABLE_CONVENTIONS } from '../../utils/wording/protocol';
import { Card } from '../base/Card';
import { FactList } from '../base/FactList';
import { Text } from '../base/Text';
import { SourceCard } from '../dose/SourceCard';
import { NomogramTable } from '../table/NomogramTable';
import { RangeStrip } from '../table/RangeStrip';

/** All that a protocol says: start, table, notes and source. */
export function ProtocolOverview({ protocol }: { protocol: Protocol }): ReactNode {
  const hasTiers = protocol.tiers.length > 0;
  return (
    <>
      <Card testID="protocol-facts">
        <FactList facts={allFacts(protocol)} />
      </Card>
      {hasTiers && <RangeStrip protocol={protocol} />}
      {hasTiers && <NomogramTable protocol={protocol} testID="protocol-table" />}
      <Text variant="caption" color="muted">
        {hasTiers
          ? TABLE_CONVENTIONS
          : 'This is a starting dose only. It has no table, so Adjust does not offer it.'}
      </Text>
      <SourceCard source={sourceOf(protocol)} testID="protocol-source" />
    </>
  );
}
