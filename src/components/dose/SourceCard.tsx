import { memo, type ReactNode } from 'react';
import type { Source } from '../../utils/protocol/source';
import { reviewStatus, sourceLines, sourceTag } from '../../utils/wording/source';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Tag } from '../base/Tag';
import { Text } from '../base/Text';
import { Inline } from '../layout/Row';

interface Props {
  source: Source;
  onViewTable?: (protocolId: string) => void;
  testID?: string;
}

export const SourceCard = memo(function SourceCard({ source, onViewTable, testID }: Props): ReactNode {
  return (
    <Card testID={testID}>
      <Text strong>
        <Text color="muted">Source: </Text>
        {source.protocolName}
      </Text>
      <Inline>
        <Tag text={sourceTag(source)} />
        <Tag text={reviewStatus(source)} tint="neutral" />
      </Inline>
      <Text variant="small" color="muted" selectable>
        {sourceLines(source).join('\n')}
      </Text>
      <Inline spread>
        <Text variant="small" color="muted">
          Check code{' '}
          <Text variant="small" strong testID="check-code">
            {source.checkCode}
          </Text>
        </Text>
        {onViewTable && (
          <Button
            label="View table"
            compact
            onPress={() => onViewTable(source.protocolId)}
            testID="view-table"
          />
        )}
      </Inline>
    </Card>
  );
});
