import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../utils/format';
import { checkCodeOf } from '../../utils/protocol/checkCode';
import type { Protocol } from '../../utils/protocol/schema';
import { targetInWords } from '../../utils/wording/protocol';
import { IconButton } from '../base/Button';
import { Card } from '../base/Card';
import { CheckCode } from '../base/CheckCode';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Inline } from '../layout/Row';
import { radius, space } from '../theme/tokens';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  protocol: Protocol;
  onOpen: (protocol: Protocol) => void;
  onDelete: (protocol: Protocol) => void;
}

export const ProtocolRow = memo(function ProtocolRow({ protocol, onOpen, onDelete }: Props): ReactNode {
  // With a mouse, the end of a swipe is also a click on the row.
  const swiping = useRef(false);
  return (
    <SwipeToDelete onDelete={() => onDelete(protocol)} onSwiping={(now) => void (swiping.current = now)}>
      <Card flush style={styles.card}>
        <Touchable
          testID="protocol-row"
          onPress={() => !swiping.current && onOpen(protocol)}
          style={styles.body}
        >
          <Text strong>{protocol.name}</Text>
          <Text variant="small">{targetInWords(protocol)}</Text>
          <Inline>
            <Text variant="caption" color="muted">{`Edited ${formatDate(protocol.updatedAt)}.`}</Text>
            <CheckCode variant="caption" code={checkCodeOf(protocol)} />
          </Inline>
        </Touchable>
        <IconButton
          icon="delete"
          label={`Delete ${protocol.name}`}
          onPress={() => onDelete(protocol)}
          testID="protocol-delete"
        />
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { display: 'flex', flexDirection: 'row', paddingRight: space.xs },
  body: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 2,
    paddingLeft: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    outlineOffset: -3,
  },
});
