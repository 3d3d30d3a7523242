import { createRef, useState, type ReactNode } from 'react';
import { needsStature } from '../../utils/dosing/dosingWeight';
import type { Sex } from '../../utils/dosing/input';
import { choicesOf } from '../fields/choice';
import { Segmented } from '../fields/Segmented';
import type { Focusable, TextFieldProps } from '../fields/TextField';
import { Row } from '../layout/Row';
import { DosingOptions, DosingOptionsToggle } from './DosingOptions';
import type { CalculationProps } from './NoDose';
import { HeightField, LabField, RateField, WeightField } from './patientFields';

const SEXES = choicesOf<Sex>({ male: 'Male', female: 'Female' });

/** With `autoFocus`, the cursor starts in the first field that is still needed. */
export function PatientForm({
  autoFocus,
  onDone,
  ...props
}: CalculationProps & Pick<TextFieldProps, 'autoFocus' | 'onDone'>): ReactNode {
  const { calculation, actions, idPrefix } = props;
  const [optionsOpen, setOptionsOpen] = useState(false);
  const [fields] = useState(() => ({
    weight: createRef<Focusable>(),
    height: createRef<Focusable>(),
    currentRate: createRef<Focusable>(),
    labValue: createRef<Focusable>(),
  }));
  const toType = calculation.missing.filter((field) => field !== 'sex');
  const [firstToType] = useState(autoFocus ? toType[0] : undefined);

  const wiring = (field: keyof typeof fields): Partial<TextFieldProps> => {
    const next = toType.find((other) => other !== field);
    return {
      ref: fields[field],
      autoFocus: field === firstToType,
      error: calculation.errors[field],
      onSettle: actions.settle,
      onDone,
      onNext: next && ((): void => fields[next].current?.focus()),
    };
  };

  return (
    <>
      <Row>
        <WeightField {...props} wiring={wiring('weight')} />
        <DosingOptionsToggle
          method={calculation.method.kind}
          noBoluses={calculation.request.input.noBoluses}
          idPrefix={idPrefix}
          open={optionsOpen}
          onPress={() => setOptionsOpen(!optionsOpen)}
        />
      </Row>
      {optionsOpen && <DosingOptions {...props} />}
      {needsStature(calculation.method) && (
        <Row>
          <HeightField {...props} wiring={wiring('height')} />
          <Segmented
            label="Sex"
            value={calculation.request.input.sex}
            choices={SEXES}
            onChange={(sex) => actions.choose({ sex })}
            testID={`${idPrefix}-sex`}
          />
        </Row>
      )}
      {calculation.mode === 'adjust' && (
        <Row basis={164}>
          <RateField {...props} wiring={wiring('currentRate')} />
          <LabField {...props} wiring={wiring('labValue')} />
        </Row>
      )}
    </>
  );
}
