import type { ReactNode } from 'react';
import { present } from '../../utils/collections';
import type { WeightMethod } from '../../utils/dosing/dosingWeight';
import type { WeightBasis } from '../../utils/settings';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { memoControl } from '../base/memoControl';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Checkbox } from '../fields/Checkbox';
import { choicesOf } from '../fields/choice';
import { FieldFrame, useFieldStyles } from '../fields/FieldFrame';
import { Segmented } from '../fields/Segmented';
import type { CalculationProps } from './NoDose';

export const WEIGHT_BASES = choicesOf<WeightBasis>({ actual: 'Actual', lean: 'Lean' });

const METHOD_NAMES: Record<WeightMethod['kind'], string> = {
  actual: 'Actual weight',
  lean: 'Lean weight',
  adjusted: 'Adjusted weight',
  cap: 'Weight cap',
  unused: 'Flat doses',
};

interface ToggleProps {
  method: WeightMethod['kind'];
  noBoluses: boolean;
  idPrefix: string;
  open: boolean;
  onPress: () => void;
}

/** Says what is set, so that nothing folded away is out of sight. */
export const DosingOptionsToggle = memoControl(function DosingOptionsToggle({
  method,
  noBoluses,
  idPrefix,
  open,
  onPress,
}: ToggleProps): ReactNode {
  const styles = useFieldStyles();
  const summary = present([METHOD_NAMES[method], noBoluses && 'no boluses']).join(', ');
  return (
    <FieldFrame label="Dosing options">
      <Touchable
        aria-label={`Dosing options: ${summary}`}
        aria-expanded={open}
        testID={`${idPrefix}-options`}
        onPress={onPress}
        style={[styles.box, styles.chooser]}
      >
        <Text variant="small">{summary}</Text>
        <Icon name={open ? 'collapse' : 'expand'} />
      </Touchable>
    </FieldFrame>
  );
});

export function DosingOptions({
  calculation: { method, request },
  actions,
  idPrefix,
}: CalculationProps): ReactNode {
  return (
    <Card>
      {method.kind === 'actual' || method.kind === 'lean' ? (
        <Segmented
          label="Weight basis"
          value={method.kind}
          choices={WEIGHT_BASES}
          onChange={(weightBasis) => actions.choose({ weightBasis })}
          testID={`${idPrefix}-basis`}
        />
      ) : (
        <Text variant="small" color="muted">
          {method.kind === 'unused'
            ? 'These doses do not depend on weight.'
            : 'This protocol sets its own dosing weight.'}
        </Text>
      )}
      <Checkbox
        label="No boluses"
        hint="Omits the starting bolus and every repeat bolus"
        checked={request.input.noBoluses}
        onChange={(noBoluses) => actions.choose({ noBoluses })}
        testID={`${idPrefix}-no-boluses`}
      />
    </Card>
  );
}
