import { useState, type ReactNode } from 'react';
import type { TierAction } from '../../utils/draft/draft';
import { typedBound } from '../../utils/draft/editDraft';
import { fieldFeedback, hasIssueIn } from '../../utils/draft/feedback';
import { hasException, movesRate } from '../../utils/draft/readTierDraft';
import { TIER_FIELD_LABELS } from '../../utils/wording/fields';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Checkbox } from '../fields/Checkbox';
import type { Choice } from '../fields/choice';
import { choicesOf } from '../fields/choice';
import { Segmented } from '../fields/Segmented';
import { PickerField } from '../fields/PickerField';
import { TextField } from '../fields/TextField';
import { BOLUS_CHOICES, RATE_CHOICES } from '../fields/unitChoices';
import { Inline, Row } from '../layout/Row';
import { bindTier, type TierProps } from './binding';

const ACTIONS = choicesOf<TierAction>({
  increase: 'Increase',
  decrease: 'Decrease',
  none: 'No change',
  stop: 'Stop and call',
});

const SIGNS: Record<'lower' | 'upper', [inclusive: Choice, exclusive: Choice]> = {
  lower: [
    { value: '≥', label: 'From (≥)' },
    { value: '>', label: 'More than (>)' },
  ],
  upper: [
    { value: '≤', label: 'Up to (≤)' },
    { value: '<', label: 'Less than (<)' },
  ],
};

function BoundField({
  side,
  labUnit,
  ...props
}: TierProps & { side: 'lower' | 'upper'; labUnit: string }): ReactNode {
  const [inclusive, exclusive] = SIGNS[side];
  const flag = `${side}Exclusive` as const;
  const label = TIER_FIELD_LABELS[side];
  return (
    <PickerField
      {...bindTier(props, side)}
      label={labUnit ? `${label}, ${labUnit}` : label}
      placeholder="Open"
      onChangeText={(text) => props.onChange(typedBound(side, text))}
      picks="sign"
      picked={(props.tier[flag] ? exclusive : inclusive).value}
      choices={SIGNS[side]}
      onPick={(sign) => props.onChange({ [flag]: sign === exclusive.value })}
    />
  );
}

function RemarkFields(props: TierProps): ReactNode {
  const { tier, feedback, onChange } = props;
  const inUse =
    tier.note !== '' || tier.callPrescriber || hasException(tier) || hasIssueIn(feedback, ['note']);
  const [shown, setShown] = useState(inUse);
  if (inUse && !shown) setShown(true);
  if (!shown) {
    return (
      <Inline>
        <Button
          label="Note, call or exception"
          icon="add"
          look="plain"
          onPress={() => setShown(true)}
          testID="tier-more"
        />
      </Inline>
    );
  }
  return (
    <>
      {tier.action !== 'stop' && (
        <Checkbox
          label="Call the prescriber"
          checked={tier.callPrescriber}
          onChange={(callPrescriber) => onChange({ callPrescriber })}
          testID="tier-call"
        />
      )}
      <TextField multiline {...bindTier(props, 'note')} />
      {movesRate(tier) && (
        <>
          <Text variant="small" color="muted">
            An exception gives another change early in treatment, once the rate is high.
          </Text>
          <Row basis={140}>
            <TextField {...bindTier(props, 'exceptionHours')} unit="h" />
            <TextField {...bindTier(props, 'exceptionRate')} unit="units/h" />
          </Row>
          <TextField {...bindTier(props, 'exceptionChange')} unit={tier.rateChangeUnit} />
        </>
      )}
    </>
  );
}

export function TierFields({ labUnit, ...props }: TierProps & { labUnit: string }): ReactNode {
  const { tier, feedback, onChange } = props;
  const givesOrders = tier.action !== 'stop';
  return (
    <>
      <Row>
        <BoundField {...props} side="lower" labUnit={labUnit} />
        <BoundField {...props} side="upper" labUnit={labUnit} />
      </Row>
      {givesOrders && (
        <Row basis={140}>
          <PickerField
            {...bindTier(props, 'bolus')}
            placeholder="None"
            picks="unit"
            picked={tier.bolusUnit}
            choices={BOLUS_CHOICES}
            onPick={(bolusUnit) => onChange({ bolusUnit })}
          />
          <TextField {...bindTier(props, 'bolusCap')} unit="units" placeholder="No cap" />
        </Row>
      )}
      <Segmented
        label={TIER_FIELD_LABELS.action}
        value={tier.action}
        choices={ACTIONS}
        basis={112}
        onChange={(action) => onChange({ action })}
        testID="tier-action"
        {...fieldFeedback(feedback, 'action')}
      />
      {movesRate(tier) && (
        <PickerField
          {...bindTier(props, 'rateChange')}
          label={tier.action === 'increase' ? 'Increase by' : 'Decrease by'}
          picks="unit"
          picked={tier.rateChangeUnit}
          choices={RATE_CHOICES}
          onPick={(rateChangeUnit) => onChange({ rateChangeUnit })}
        />
      )}
      {givesOrders && (
        <>
          <Row>
            <TextField {...bindTier(props, 'holdMinutes')} unit="min" placeholder="None" />
            <TextField
              {...bindTier(props, 'recheckHours')}
              unit={tier.nextMorning ? undefined : 'h'}
              placeholder={tier.nextMorning ? 'Morning' : undefined}
              onChangeText={(recheckHours) => onChange({ recheckHours, nextMorning: false })}
            />
          </Row>
          <Checkbox
            label="Recheck next morning"
            checked={tier.nextMorning}
            onChange={(nextMorning) => onChange({ nextMorning, recheckHours: '' })}
            testID="tier-next-morning"
          />
        </>
      )}
      <RemarkFields {...props} />
    </>
  );
}
