// What is typed about a patient. It lives in memory alone: this store is never handed storage.
import { createStore, type StoreApi } from 'zustand';
import type { Decimal } from '../../utils/decimal';
import { rateTypedAs } from '../../utils/dosing/convertEntry';
import { EMPTY_INPUT, type CalcInput, type InputActions, type InputField } from '../../utils/dosing/input';
import type { LabType } from '../../utils/labs';
import type { Protocol } from '../../utils/protocol/schema';

type Choice = Pick<Protocol, 'id' | 'labType'> | null;

export interface PatientActions extends InputActions {
  selectProtocol: (protocol: Choice) => void;
  /** Makes a result's rate the current one, ready for the next lab value. */
  carryRate: (unitsPerHour: Decimal) => void;
  /** Counts the clock times from now. */
  recount: () => void;
  clear: (protocol: Choice) => void;
}

export interface PatientState {
  protocolId: string | null;
  /** The test that the typed lab value belongs to. */
  labType: LabType | null;
  input: CalcInput;
  typing: InputField | null;
  /** The last change, from which clock times count. */
  changedAt: number;
  /** True while the app is not in front. */
  concealed: boolean;
  actions: PatientActions;
}

export type PatientStore = StoreApi<PatientState>;

const SETTLE_MS = 700;
const NO_LAB: Partial<CalcInput> = { labValue: '', labSign: '=' };

export function createPatientStore(now: () => number): PatientStore {
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<PatientState>((set, get) => {
    function apply(change: Partial<CalcInput>, rest: Partial<PatientState> = {}): void {
      clearTimeout(settleTimer);
      const { input } = get();
      // A confirmation holds for one value, and the exception's answer for one lab result.
      const confirmed = input.confirmed.filter(
        (key) => !Object.keys(change).some((field) => key.startsWith(`${field}:`)),
      );
      const startedRecently = 'labValue' in change ? null : input.startedRecently;
      set({
        input: { ...input, confirmed, startedRecently, ...change },
        typing: null,
        changedAt: now(),
        ...rest,
      });
    }

    const actions: PatientActions = {
      type(field, change) {
        apply(change, { typing: field });
        settleTimer = setTimeout(actions.settle, SETTLE_MS);
      },
      choose: (change) => apply(change),
      settle() {
        clearTimeout(settleTimer);
        if (get().typing) set({ typing: null });
      },
      selectProtocol(protocol) {
        const labType = protocol?.labType ?? get().labType;
        apply(labType === get().labType ? {} : NO_LAB, { protocolId: protocol?.id ?? null, labType });
      },
      carryRate: (unitsPerHour) => apply({ ...rateTypedAs(unitsPerHour.toFixed(), 'units/h'), ...NO_LAB }),
      recount: () => apply({}),
      clear: (protocol) =>
        apply(EMPTY_INPUT, { protocolId: protocol?.id ?? null, labType: protocol?.labType ?? null }),
    };

    return {
      protocolId: null,
      labType: null,
      input: EMPTY_INPUT,
      typing: null,
      changedAt: now(),
      concealed: false,
      actions,
    };
  });
}
