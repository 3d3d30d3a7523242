import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { Card } from '../../components/base/Card';
import { Fold } from '../../components/base/Fold';
import { Answer } from '../../components/dose/Answer';
import { PatientForm } from '../../components/dose/PatientForm';
import { Working } from '../../components/dose/Working';
import { choicesOf } from '../../components/fields/choice';
import { Segmented } from '../../components/fields/Segmented';
import { useApp } from '../../services/appContext';
import { createPatientStore } from '../../services/stores/patientStore';
import { watchBackground } from '../../services/watchBackground';
import type { Mode } from '../../utils/dosing/calculation';
import type { Protocol } from '../../utils/protocol/schema';
import { useCalculation } from '../calculator/useCalculation';

const MODES = choicesOf<Mode>({ calculate: 'Starting dose', adjust: 'Adjustment' });

interface Props {
  /** Null while the draft has issues: a faulty protocol gives no dose, even on trial. */
  protocol: Protocol | null;
  onShowIssues: () => void;
}

function Trial({ protocol, onShowIssues }: Props): ReactNode {
  const { clock } = useApp().services;
  const [patient] = useState(() => createPatientStore(clock.now));
  const { actions, concealed } = useStore(patient);
  useEffect(() => watchBackground(clock, patient, () => actions.clear(null)), [clock, patient, actions]);
  const [chosenMode, setMode] = useState<Mode>('calculate');
  const hasTiers = protocol !== null && protocol.tiers.length > 0;
  const mode = hasTiers ? chosenMode : 'calculate';
  const calculation = useCalculation(mode, protocol, patient);

  if (concealed) return null;
  if (!calculation) {
    return (
      <Callout tint="neutral" text="A draft gives doses once it is complete and free of errors.">
        <Button label="Show what is missing" look="outlined" compact onPress={onShowIssues} />
      </Callout>
    );
  }
  const parts = { calculation, actions, idPrefix: 'trial' };
  return (
    <>
      {hasTiers && (
        <Segmented
          label="Try"
          value={mode}
          choices={MODES}
          basis={100}
          onChange={setMode}
          testID="trial-mode"
        />
      )}
      <PatientForm {...parts} />
      <Answer {...parts} />
      {calculation.result && <Working lines={calculation.result.working} idPrefix="trial" />}
    </>
  );
}

export function TrialRun(props: Props): ReactNode {
  return (
    <Card flush>
      <Fold title="Try it before saving" summary="A weight and a lab value, never stored" testID="editor-try">
        <Trial {...props} />
      </Fold>
    </Card>
  );
}
