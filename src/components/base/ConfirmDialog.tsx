import type { ReactNode } from 'react';
import { Row } from '../layout/Row';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactNode {
  return (
    <Overlay
      title={title}
      onDismiss={onCancel}
      actions={
        <Row basis={125}>
          <Button label={cancelLabel} look="outlined" onPress={onCancel} testID="dialog-cancel" />
          <Button label={confirmLabel} look="danger" onPress={onConfirm} testID="dialog-confirm" />
        </Row>
      }
    >
      <Text color="muted">{text}</Text>
    </Overlay>
  );
}
