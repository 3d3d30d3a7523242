import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TierDraft } from '../../utils/draft/draft';
import { hasReadableBounds, readTierDraft } from '../../utils/draft/readTierDraft';
import { keepUnitsAttached } from '../../utils/lineBreaks';
import type { Issue, TierField } from '../../utils/protocol/issues';
import { printedBounds } from '../../utils/wording/bounds';
import { TIER_FIELD_LABELS } from '../../utils/wording/fields';
import { tierOrders, tierRemark } from '../../utils/wording/tiers';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';

/** A tier in one line, with its remarks and whatever is wrong with it. */
export function TierSummary({ draft, issues }: { draft: TierDraft; issues: Issue[] }): ReactNode {
  const { tier } = readTierDraft(draft);
  const remark = keepUnitsAttached(tierRemark(tier));
  return (
    <Box style={styles.summary}>
      <Text strong>{hasReadableBounds(tier) ? printedBounds(tier) : 'Bounds not set'}</Text>
      <Text variant="small" color="muted">
        {keepUnitsAttached(tierOrders(tier))}
      </Text>
      {remark !== '' && (
        <Text variant="caption" color="muted">
          {remark}
        </Text>
      )}
      {issues.map(({ field, message }) => (
        <Text key={field} variant="label" color="red">
          {`${TIER_FIELD_LABELS[field as TierField]}: ${message}`}
        </Text>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, gap: 2 } });
