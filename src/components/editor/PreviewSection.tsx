import { useMemo, type ReactNode } from 'react';
import { hasReadableBounds } from '../../utils/draft/readTierDraft';
import type { Protocol } from '../../utils/protocol/schema';
import { Text } from '../base/Text';
import { Section } from '../layout/Section';
import { useAfterPaint } from '../layout/useAfterPaint';
import { NomogramTable } from '../table/NomogramTable';
import { RangeStrip } from '../table/RangeStrip';

export function PreviewSection({ preview }: { preview: Protocol }): ReactNode {
  // The typed character is drawn first. No dose is read from here, so a frame's lag is harmless.
  const deferred = useAfterPaint(preview);
  const protocol = useMemo(
    () => ({ ...deferred, tiers: deferred.tiers.filter(hasReadableBounds) }),
    [deferred],
  );
  return (
    <Section title="Preview">
      {protocol.tiers.length > 0 ? (
        <>
          <RangeStrip protocol={protocol} />
          <NomogramTable protocol={protocol} testID="editor-preview" />
        </>
      ) : (
        <Text variant="small" color="muted">
          The table appears here as you add tiers.
        </Text>
      )}
    </Section>
  );
}
