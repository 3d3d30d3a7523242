import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../components/base/useAnnouncement';
import { useApp, useSettings } from '../../services/appContext';
import type { PatientStore } from '../../services/stores/patientStore';
import { calculationOf, whileTyping, type Calculation, type Mode } from '../../utils/dosing/calculation';
import type { Protocol } from '../../utils/protocol/schema';
import { spokenResult } from '../../utils/wording/result';

/** Derives the answer from the typed text on every change. No result is stored, so none can outlive its input. */
export function useCalculation(
  mode: Mode,
  protocol: Protocol | null,
  patient: PatientStore,
): Calculation | null {
  const { haptics } = useApp().services;
  const settings = useSettings();
  const { input, typing, changedAt } = useStore(patient);
  const onceTyped = useMemo(
    () => protocol && calculationOf(mode, { protocol, input, settings, now: changedAt }),
    [mode, protocol, input, settings, changedAt],
  );
  const calculation = onceTyped && typing ? whileTyping(onceTyped, typing) : onceTyped;

  const settled = calculation?.result && typing === null ? spokenResult(calculation.result) : null;
  useAnnouncement(settled);
  // A result that was there when the screen opened has had its haptic.
  const felt = useRef(settled);
  useEffect(() => {
    if (settled !== null && settled !== felt.current) haptics.resultReady();
    felt.current = settled;
  }, [settled, haptics]);

  return calculation;
}
