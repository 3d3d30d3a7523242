import { AppState } from 'react-native';
import { BACKGROUND_LIMIT_MS } from '../utils/limits';
import type { Clock } from './appServices';
import type { PatientStore } from './stores/patientStore';

/** Network time nudges a clock by less than this. */
const CLOCK_DRIFT_MS = 2000;

/**
 * Conceals the patient as the app leaves the front, so that no old dose is there to flash on return,
 * and clears the patient after more than ten minutes away. Returns the function that stops watching.
 */
export function watchBackground(clock: Clock, patient: PatientStore, clear: () => void): () => void {
  let left: { time: number; uptime: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function leave(): void {
    if (left) return;
    left = { time: clock.now(), uptime: clock.uptime() };
    timer = setTimeout(clear, BACKGROUND_LIMIT_MS + 1);
    patient.setState({ concealed: true });
  }

  function comeBack(): void {
    if (!left) return;
    clearTimeout(timer);
    // A suspended app's timers do not run, and once the clock was set back the time away is unknown.
    const byClock = clock.now() - left.time;
    const byUptime = clock.uptime() - left.uptime;
    if (Math.max(byClock, byUptime) > BACKGROUND_LIMIT_MS || byClock < byUptime - CLOCK_DRIFT_MS) clear();
    left = null;
    patient.setState({ concealed: false });
  }

  const subscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? comeBack() : leave(),
  );
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
