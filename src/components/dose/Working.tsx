import type { ReactNode } from 'react';
import type { WorkingLine } from '../../utils/dosing/result';
import { Card } from '../base/Card';
import { Fold } from '../base/Fold';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';

export function Working({ lines, idPrefix }: { lines: WorkingLine[]; idPrefix: string }): ReactNode {
  return (
    <Card flush testID={`${idPrefix}-working`}>
      <Fold
        title="The working"
        summary="Line by line, for a second checker"
        testID={`${idPrefix}-show-working`}
      >
        {lines.map(({ label, text }, index) => (
          <Box key={index} accessible>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text>{text}</Text>
          </Box>
        ))}
      </Fold>
    </Card>
  );
}
