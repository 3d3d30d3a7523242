import { memo, type ReactNode } from 'react';
import type { Protocol } from '../../utils/protocol/schema';
import { briefFacts, siteFacts } from '../../utils/wording/protocol';
import { Card } from '../base/Card';
import { FactList } from '../base/FactList';
import { Heading } from '../base/Text';

export const ProtocolBrief = memo(function ProtocolBrief({ protocol }: { protocol: Protocol }): ReactNode {
  return (
    <Card testID="protocol-brief">
      <Heading>This protocol in brief</Heading>
      <FactList facts={[...briefFacts(protocol), ...siteFacts(protocol)]} />
    </Card>
  );
});
