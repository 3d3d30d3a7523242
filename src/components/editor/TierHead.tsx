import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TierDraft } from '../../utils/draft/draft';
import type { Issue } from '../../utils/protocol/issues';
import type { Zone } from '../../utils/protocol/tiers';
import { Icon } from '../base/Icon';
import { memoControl } from '../base/memoControl';
import { Box } from '../base/primitives';
import { Touchable } from '../base/Touchable';
import { zoneLook } from '../table/zoneLook';
import { useFills } from '../theme/fills';
import { radius, space } from '../theme/tokens';
import { TierSummary } from './TierSummary';

interface Props {
  draft: TierDraft;
  zone: Zone | null;
  issues?: Issue[];
  open: boolean;
  onPress: () => void;
}

/** The part of a tier's card that is always in view. A tap opens or closes the rest. */
export const TierHead = memoControl(function TierHead({
  draft,
  zone,
  issues = [],
  open,
  onPress,
}: Props): ReactNode {
  const fills = useFills();
  return (
    <Touchable aria-expanded={open} testID="tier-summary" onPress={onPress} style={styles.head}>
      <Box style={[styles.edge, fills[zoneLook(zone).fill]]} />
      <TierSummary draft={draft} issues={issues} />
      <Icon name={open ? 'collapse' : 'expand'} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  edge: { alignSelf: 'stretch', width: space.xs, borderRadius: radius.sm },
  head: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    outlineOffset: -3,
  },
});
