import type { ReactNode } from 'react';
import type { Calculation } from '../../utils/dosing/calculation';
import { rateTypedAs } from '../../utils/dosing/convertEntry';
import type { Doubt } from '../../utils/dosing/findings';
import type { InputActions, InputField } from '../../utils/dosing/input';
import { likelyRateUnits } from '../../utils/dosing/readRate';
import { formatList } from '../../utils/format';
import { LABS } from '../../utils/labs';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { Row } from '../layout/Row';
import { EmptyReadout } from './EmptyReadout';

export interface CalculationProps {
  calculation: Calculation;
  actions: InputActions;
  idPrefix: string;
}

function Confirmation({
  doubts,
  calculation,
  actions,
  idPrefix,
}: CalculationProps & { doubts: Doubt[] }): ReactNode {
  const { currentRate, confirmed } = calculation.request.input;
  const units = doubts.some((doubt) => doubt.field === 'currentRate')
    ? likelyRateUnits(currentRate, calculation.scale)
    : [];
  return (
    <Callout
      tint="amber"
      title="No dose until you confirm"
      text={doubts.map((doubt) => doubt.message).join('\n')}
      announce
    >
      {units.map((unit) => (
        <Button
          key={unit}
          label={`I meant ${currentRate.text.trim()} ${unit}`}
          look="outlined"
          onPress={() => actions.choose(rateTypedAs(currentRate.text, unit))}
        />
      ))}
      <Button
        label="Confirm as typed"
        look="outlined"
        testID={`${idPrefix}-confirm`}
        onPress={() => actions.choose({ confirmed: [...confirmed, ...doubts.map((doubt) => doubt.key)] })}
      />
    </Callout>
  );
}

function prompt({ missing, errors, request }: Calculation): string {
  const names: Record<InputField, string> = {
    weight: 'weight',
    height: 'height',
    sex: 'sex',
    currentRate: 'current rate',
    labValue: LABS[request.protocol.labType].name,
  };
  const list = (fields: InputField[]): string => formatList(fields.map((field) => names[field]));
  const refused = Object.keys(errors) as InputField[];
  if (refused.length > 0) return `Correct the ${list(refused)}.`;
  return missing.length > 0 ? `Enter the ${list(missing)}.` : 'Waiting for you to finish typing.';
}

/** Stands where the dose would, and says why there is none or asks what is needed. */
export function NoDose(props: CalculationProps): ReactNode {
  const { calculation, actions, idPrefix } = props;
  const { refusal } = calculation;
  if (refusal?.kind === 'noTier') {
    return (
      <Callout
        tint="red"
        title="No matching tier; protocol incomplete"
        text="No row of this table holds the value. Check the value, then ask the prescriber."
        announce
      />
    );
  }
  if (refusal?.kind === 'question') {
    return (
      <Callout
        tint="amber"
        title={`Did heparin begin within the last ${refusal.withinHours} hours?`}
        text="At this rate, the answer decides the change."
        announce
      >
        <Row basis={80}>
          <Button
            label="Yes"
            look="outlined"
            testID={`${idPrefix}-recent-yes`}
            onPress={() => actions.choose({ startedRecently: true })}
          />
          <Button
            label="No"
            look="outlined"
            testID={`${idPrefix}-recent-no`}
            onPress={() => actions.choose({ startedRecently: false })}
          />
        </Row>
      </Callout>
    );
  }
  const doubts = refusal?.findings.filter((finding) => finding.kind === 'doubted') ?? [];
  return doubts.length > 0 ? (
    <Confirmation doubts={doubts} {...props} />
  ) : (
    <EmptyReadout text={prompt(calculation)} />
  );
}
