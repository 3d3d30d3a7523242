import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../components/base/Card';
import { WEIGHT_BASES } from '../../components/dose/DosingOptions';
import { choicesOf } from '../../components/fields/choice';
import { Segmented } from '../../components/fields/Segmented';
import { Select } from '../../components/fields/Select';
import { useApp } from '../../services/appContext';
import { formatAmount } from '../../utils/format';
import { BAG_CONCENTRATIONS, ROUNDING_STEPS } from '../../utils/settings';
import type { UnitSystem } from '../../utils/units';
import { ProtocolSelect } from '../calculator/ProtocolSelect';

const UNIT_SYSTEMS = choicesOf<UnitSystem>({ SI: 'SI (kg, cm)', British: 'British (lb, in)' });
const STEPS = ROUNDING_STEPS.map((step) => ({ value: String(step), label: `Nearest ${step} units` }));
const BAGS = [
  { value: 'none', label: 'Not set' },
  ...BAG_CONCENTRATIONS.map((bag) => ({ value: String(bag), label: formatAmount(bag, 'units/mL') })),
];

export function DosingDefaults(): ReactNode {
  const app = useApp();
  const { settings, update } = useStore(app.settings);
  return (
    <Card>
      <Segmented
        label="Units"
        value={settings.unitSystem}
        choices={UNIT_SYSTEMS}
        basis={100}
        onChange={(unitSystem) => void update({ unitSystem })}
        testID="options-units"
      />
      <Select
        label="Rounding"
        hint="For per-kg amounts. Flat amounts stay as printed."
        value={String(settings.rounding)}
        choices={STEPS}
        onChange={(chosen) =>
          void update({
            rounding: ROUNDING_STEPS.find((step) => String(step) === chosen) ?? settings.rounding,
          })
        }
        testID="options-rounding"
      />
      <Segmented
        label="Default weight basis"
        value={settings.weightBasis}
        choices={WEIGHT_BASES}
        onChange={(weightBasis) => void update({ weightBasis })}
        testID="options-basis"
      />
      <ProtocolSelect
        label="Default protocol"
        hint="Each new patient starts on it."
        value={settings.defaultProtocolId}
        onChange={app.setDefaultProtocol}
        testID="options-protocol"
      />
      <Select
        label="Bag concentration"
        hint="Adds mL/h to every rate. A protocol’s own wins."
        value={String(settings.concentration ?? 'none')}
        choices={BAGS}
        onChange={(chosen) =>
          void update({ concentration: BAG_CONCENTRATIONS.find((bag) => String(bag) === chosen) ?? null })
        }
        testID="options-concentration"
      />
    </Card>
  );
}
