import { memo, useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/base/Button';
import { Answer } from '../../components/dose/Answer';
import { ConfirmBanner } from '../../components/dose/ConfirmBanner';
import { EmptyReadout } from '../../components/dose/EmptyReadout';
import { PatientForm } from '../../components/dose/PatientForm';
import { useLaunched } from '../../components/layout/launch';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { useTheme } from '../../components/theme/theme';
import { useApp, useProtocol } from '../../services/appContext';
import { findProtocol } from '../../services/stores/protocolStore';
import type { Calculation, Mode } from '../../utils/dosing/calculation';
import type { CalcInput } from '../../utils/dosing/input';
import { PrivacyCover } from './PrivacyCover';
import { ProtocolSelect } from './ProtocolSelect';
import { useCalculation } from './useCalculation';

interface BodyProps {
  mode: Mode;
  /** Under the dose on a phone, and under the inputs where there are two panes. */
  renderProtocol: (calculation: Calculation) => ReactNode;
  /** What comes last. */
  renderDetail: (calculation: Calculation) => ReactNode;
}

/** In a window with fewer points than this, at the user's text size, the form leaves the dose out of sight. */
const SHORT_WINDOW = 720;

const Body = memo(function Body({ mode, renderProtocol, renderDetail }: BodyProps): ReactNode {
  const { patient, protocols } = useApp();
  const { protocolId, input, actions } = useStore(patient);
  const chosen = useProtocol(protocolId);
  const lacksTiers = mode === 'adjust' && chosen?.tiers.length === 0;
  const calculation = useCalculation(mode, lacksTiers ? null : chosen, patient);
  const select = useCallback(
    (id: string) => actions.selectProtocol(findProtocol(protocols.getState(), id)),
    [actions, protocols],
  );
  const parts = calculation && { calculation, actions, idPrefix: mode };
  const launched = useLaunched();
  const protocolView = launched && calculation && renderProtocol(calculation);

  const { room, textScale } = useTheme();
  const beside = room === 'double';
  const isShort = useWindowDimensions().height / textScale < SHORT_WINDOW && !beside;
  const [doneWith, setDoneWith] = useState<CalcInput | null>(null);
  const showAnswer = doneWith === input && Object.keys(calculation?.errors ?? {}).length === 0;

  return (
    <Panes
      first={
        <>
          <ProtocolSelect
            label="Protocol"
            value={protocolId}
            onChange={select}
            withTiersOnly={mode === 'adjust'}
            testID={`${mode}-protocol`}
          />
          {parts && (
            <PatientForm
              {...parts}
              autoFocus={mode === 'adjust'}
              onDone={() => isShort && setDoneWith(input)}
            />
          )}
          <ConfirmBanner />
          {beside && protocolView}
        </>
      }
      second={
        parts ? (
          <>
            <Answer {...parts} attention={Number(showAnswer)} />
            {!beside && protocolView}
            {launched && renderDetail(parts.calculation)}
          </>
        ) : (
          <EmptyReadout
            text={
              lacksTiers
                ? `${chosen.name} gives a starting dose only. Choose a protocol with a table.`
                : 'Choose a protocol.'
            }
          />
        )
      }
    />
  );
});

/** What Calculate and Adjust share. Only its body is drawn again at a keystroke. */
export function CalculatorScreen({
  title,
  footer,
  ...body
}: BodyProps & { title: string; footer?: ReactNode }): ReactNode {
  const { patient, newPatient } = useApp();
  const launched = useLaunched();
  if (useStore(patient, (state) => state.concealed)) return <PrivacyCover />;
  return (
    <Screen
      wide
      title={title}
      action={
        <Button label="New patient" icon="reset" look="plain" onPress={newPatient} testID="new-patient" />
      }
    >
      <Body {...body} />
      {launched && footer}
    </Screen>
  );
}
