import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TierDraft } from '../../utils/draft/draft';
import { keptAsNote, withTierChange, withTiers } from '../../utils/draft/editDraft';
import type { Feedback } from '../../utils/draft/feedback';
import type { TierField } from '../../utils/protocol/issues';
import type { Zone } from '../../utils/protocol/tiers';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { ConfirmDialog } from '../base/ConfirmDialog';
import { FoldBody } from '../base/Fold';
import { useReveal } from '../layout/reveal';
import { Row } from '../layout/Row';
import type { Edit } from './binding';
import { TierFields } from './TierFields';
import { TierHead } from './TierHead';

interface Props {
  tier: TierDraft;
  /** The tier as its summary shows it, which may be a frame behind. */
  summarized: TierDraft;
  zone: Zone | null;
  labUnit: string;
  feedback: Feedback;
  open: boolean;
  onOpen: (id: string | null) => void;
  edit: Edit;
}

export const TierCard = memo(function TierCard({
  tier,
  summarized,
  zone,
  labUnit,
  feedback,
  open,
  onOpen,
  edit,
}: Props): ReactNode {
  // Opening one tier closes another, which may pull this one out of view.
  const head = useReveal(Number(open));
  const [removing, setRemoving] = useState(false);
  const onChange = (change: Partial<TierDraft>): void =>
    edit((draft) => withTierChange(draft, tier.id, change));
  const remove = (): void =>
    edit((draft) =>
      withTiers(
        draft,
        draft.tiers.filter(({ id }) => id !== tier.id),
      ),
    );
  return (
    <View ref={feedback.target ? undefined : head} collapsable={false} testID="tier-card">
      <TierHead
        draft={summarized}
        zone={zone}
        issues={open ? undefined : feedback.issues}
        open={open}
        onPress={() => onOpen(open ? null : tier.id)}
      />
      {open && (
        <FoldBody>
          {(Object.entries(tier.sheetWords) as [TierField, string][]).map(([field, words]) =>
            field in tier.unread ? (
              <Callout
                key={field}
                tint="amber"
                text={`The sheet says “${words}”. Enter what it means below, or keep its words.`}
              >
                <Button
                  label="Keep as a note"
                  look="outlined"
                  compact
                  onPress={() => onChange(keptAsNote(tier, field))}
                  testID="tier-keep-as-note"
                />
              </Callout>
            ) : (
              <Callout key={field} tint="neutral" text={`The sheet says “${words}”.`} />
            ),
          )}
          <TierFields tier={tier} feedback={feedback} onChange={onChange} labUnit={labUnit} />
          <Row>
            <Button
              label="Remove"
              icon="delete"
              look="outlined"
              compact
              onPress={() => setRemoving(true)}
              testID="tier-remove"
            />
            <Button label="Done" compact onPress={() => onOpen(null)} testID="tier-done" />
          </Row>
        </FoldBody>
      )}
      {removing && (
        <ConfirmDialog
          title="Remove this tier?"
          text="Its figures will be cleared from the draft."
          confirmLabel="Remove"
          onConfirm={remove}
          onCancel={() => setRemoving(false)}
        />
      )}
    </View>
  );
});
