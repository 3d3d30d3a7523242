import { memo, type ReactNode } from 'react';
import type { Source } from '../../utils/protocol/source';
import { reviewStatus, sourceLines, sourceTag } from '../../utils/wording/source';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { CheckCode } from '../base/CheckCode';
import { Box } from '../base/primitives';
import { Tag } from '../base/Tag';
import { Text } from '../base/Text';
import { Inline } from '../layout/Row';
import { useTheme } from '../theme/theme';

interface Props {
  source: Source;
  onViewTable?: (protocolId: string) => void;
}

const Contents = memo(function Contents({ source, onViewTable }: Props): ReactNode {
  const { textScale } = useTheme();
  return (
    <>
      <Text strong>
        <Text color="muted">Source: </Text>
        <Text strong>{source.protocolName}</Text>
      </Text>
      <Inline>
        <Tag text={sourceTag(source)} />
        <Tag text={reviewStatus(source)} tint="neutral" />
      </Inline>
      <Text variant="small" color="muted" selectable>
        {sourceLines(source).join('\n')}
      </Text>
      <Inline>
        <Box style={{ flexGrow: 1, flexBasis: 100 * textScale }}>
          <CheckCode variant="small" code={source.checkCode} testID="check-code" />
        </Box>
        {onViewTable && (
          <Button
            label="View table"
            compact
            onPress={() => onViewTable(source.protocolId)}
            testID="view-table"
          />
        )}
      </Inline>
    </>
  );
});

export function SourceCard({ testID, ...contents }: Props & { testID?: string }): ReactNode {
  return (
    <Card testID={testID}>
      <Contents {...contents} />
    </Card>
  );
}
