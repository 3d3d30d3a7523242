import type { ReactNode } from 'react';
import { feedbackFor } from '../../utils/draft/feedback';
import { LABS } from '../../utils/labs';
import type { Protocol } from '../../utils/protocol/schema';
import { zonesOf } from '../../utils/protocol/tiers';
import { RowCard } from '../base/RowCard';
import { useAfterPaint } from '../layout/useAfterPaint';
import type { DraftProps } from './binding';
import { TierCard } from './TierCard';

export interface TierListProps extends DraftProps {
  preview: Protocol;
  openTierId: string | null;
  onOpenTier: (id: string | null) => void;
}

export function TierList(props: TierListProps): ReactNode {
  const { draft, edit, openTierId, onOpenTier } = props;
  // A keystroke can change every card's summary, so those follow once the character is drawn.
  const behind = useAfterPaint(props);
  const zones = new Map(
    zonesOf(behind.preview).map((zone, index) => [behind.preview.tiers[index]?.id, zone]),
  );
  return (
    <RowCard>
      {draft.tiers.map((tier) => {
        const open = tier.id === openTierId;
        const summarized = behind.draft.tiers.find(({ id }) => id === tier.id) ?? tier;
        return (
          <TierCard
            key={tier.id}
            tier={open ? tier : summarized}
            summarized={summarized}
            zone={zones.get(tier.id) ?? null}
            labUnit={LABS[draft.labType].unit}
            feedback={feedbackFor((open ? props : behind).feedback, tier.id)}
            open={open}
            onOpen={onOpenTier}
            edit={edit}
          />
        );
      })}
    </RowCard>
  );
}
