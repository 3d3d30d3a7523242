import type { ReactNode } from 'react';
import { keepUnitsAttached } from '../../utils/lineBreaks';
import type { Step } from '../../utils/wording/result';
import { Icon } from '../base/Icon';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { Inline } from '../layout/Row';
import { STACK } from '../layout/stack';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';

/** One step of a dose, drawn for the readout's dark ground. */
export function DoseStep({ step, testID }: { step: Step; testID: string }): ReactNode {
  const styles = useStyles();
  const { narrow } = useTheme();
  if (step.kind === 'stop') {
    return (
      <Box accessible testID={testID} style={[styles.step, styles.stop]}>
        <Icon name="stop" color="onReadoutAlarm" size={36} />
        <Text variant="title" color="onReadoutAlarm">
          {step.label}
        </Text>
        <Text variant="small" color="onReadout">
          {step.text}
        </Text>
      </Box>
    );
  }
  const isHold = step.id === 'hold';
  const label = (
    <Text variant="small" strong color={isHold ? 'onReadoutAlarm' : 'onReadoutMuted'}>
      {step.label}
    </Text>
  );
  if (step.kind === 'line') {
    return (
      <Inline spread accessible style={styles.step}>
        {label}
        <Text strong color="onReadout" testID={testID}>
          {step.text}
        </Text>
      </Inline>
    );
  }
  const details = step.details.join('\n');
  const color = isHold ? 'onReadoutAlarm' : 'onReadout';
  return (
    <Box accessible style={[styles.step, styles.figure]}>
      {label}
      <Inline spread testID={testID}>
        <Text variant="figure" color={color}>
          {`${step.amount} `}
          <Text variant="unit" color={color} style={styles.unit}>
            {`${step.unit} `}
          </Text>
        </Text>
        {step.capApplied && (
          <Text variant="small" strong color="onReadoutCaution">
            cap applied
          </Text>
        )}
      </Inline>
      {details !== '' && (
        <Text variant="small" color="onReadout">
          {narrow ? keepUnitsAttached(details) : details}
        </Text>
      )}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  step: {
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.readoutLine,
  },
  figure: STACK,
  stop: { gap: space.sm, paddingVertical: space.lg },
  // On phones a nested line height would apply to the whole line and clip the figure.
  unit: { lineHeight: undefined },
}));
