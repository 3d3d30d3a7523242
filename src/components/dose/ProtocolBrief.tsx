import { memo, type ReactNode } from 'react';
import type { Protocol } from '../../utils/protocol/schema';
import { sourceOf } from '../../utils/protocol/source';
import { briefFacts, siteFacts } from '../../utils/wording/protocol';
import { sourceTag } from '../../utils/wording/source';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { FactList } from '../base/FactList';
import { Tag } from '../base/Tag';
import { Heading } from '../base/Text';
import { Inline } from '../layout/Row';

interface Props {
  protocol: Protocol;
  onViewTable: (protocolId: string) => void;
}

export const ProtocolBrief = memo(function ProtocolBrief({ protocol, onViewTable }: Props): ReactNode {
  return (
    <Card testID="protocol-brief">
      <Heading>This protocol in brief</Heading>
      <FactList facts={[...briefFacts(protocol), ...siteFacts(protocol)]} />
      <Inline spread>
        <Tag text={sourceTag(sourceOf(protocol))} />
        <Button label="View table" compact onPress={() => onViewTable(protocol.id)} />
      </Inline>
    </Card>
  );
});
