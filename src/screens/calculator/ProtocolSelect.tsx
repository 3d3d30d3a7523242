import { memo, useMemo, type ReactNode } from 'react';
import type { Choice } from '../../components/fields/choice';
import { Select } from '../../components/fields/Select';
import { useCustomProtocols } from '../../services/appContext';
import { BUILT_INS } from '../../services/builtIns';
import { memoize } from '../../utils/memoize';
import { checkCodeOf } from '../../utils/protocol/checkCode';
import type { Protocol } from '../../utils/protocol/schema';

/** A custom protocol is always marked as one, and namesakes are told apart by their check codes. */
const choicesFor = memoize((custom: Protocol[]): (Choice & { hasTiers: boolean })[] => {
  const byName = [...custom].sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));
  return [...BUILT_INS, ...byName].map((protocol, index, all) => {
    const { id, name, builtIn, tiers } = protocol;
    const hasNamesake = [all[index - 1], all[index + 1]].some(
      (other) => other?.name.toLowerCase() === name.toLowerCase(),
    );
    const label = builtIn ? name : `Custom: ${name}${hasNamesake ? ` · ${checkCodeOf(protocol)}` : ''}`;
    return { value: id, label, hasTiers: tiers.length > 0 };
  });
});

interface Props {
  label: string;
  value: string | null;
  onChange: (id: string) => void;
  withTiersOnly?: boolean;
  hint?: string;
  testID: string;
}

export const ProtocolSelect = memo(function ProtocolSelect({
  withTiersOnly,
  value,
  ...select
}: Props): ReactNode {
  const custom = useCustomProtocols();
  const choices = useMemo(
    () => choicesFor(custom).filter((choice) => choice.hasTiers || !withTiersOnly),
    [custom, withTiersOnly],
  );
  return (
    <Select
      {...select}
      choices={choices}
      value={choices.some((choice) => choice.value === value) ? value : null}
    />
  );
});
