import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { withNewTier, withTiers } from '../../utils/draft/editDraft';
import { feedbackFor, fieldFeedback } from '../../utils/draft/feedback';
import { LABS } from '../../utils/labs';
import { MAX_TIERS } from '../../utils/limits';
import type { Protocol } from '../../utils/protocol/schema';
import { zonesOf } from '../../utils/protocol/tiers';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { RowCard } from '../base/Card';
import { Text } from '../base/Text';
import { Checkbox } from '../fields/Checkbox';
import { useReveal } from '../layout/reveal';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import type { DraftProps } from './binding';
import { PastePanel } from './PastePanel';
import { TierCard } from './TierCard';

interface Props extends DraftProps {
  preview: Protocol;
  openTierId: string | null;
  onOpenTier: (id: string | null) => void;
  newTierId: () => string;
}

export function TiersSection({
  draft,
  feedback,
  edit,
  preview,
  openTierId,
  onOpenTier,
  newTierId,
}: Props): ReactNode {
  const [pasting, setPasting] = useState(false);
  const { error, attention } = fieldFeedback(feedback, 'tiers');
  const errorView = useReveal(attention);
  const zones = new Map(zonesOf(preview).map((zone, index) => [preview.tiers[index]?.id, zone]));
  const isFull = draft.tiers.length >= MAX_TIERS;
  const addTier = (): void => {
    const id = newTierId();
    edit((current) => withNewTier(current, id));
    onOpenTier(id);
  };

  return (
    <Section title="Tiers">
      {draft.tiers.length > 0 ? (
        <RowCard>
          {draft.tiers.map((tier) => (
            <TierCard
              key={tier.id}
              tier={tier}
              zone={zones.get(tier.id) ?? null}
              labUnit={LABS[draft.labType].unit}
              feedback={feedbackFor(feedback, tier.id)}
              open={tier.id === openTierId}
              onOpen={onOpenTier}
              edit={edit}
            />
          ))}
        </RowCard>
      ) : (
        <Text variant="small" color="muted">
          One for each row of your sheet, with its bounds as printed. They put themselves in order.
        </Text>
      )}
      {error !== undefined && (
        <View ref={errorView} collapsable={false}>
          <Callout announce tint="red" text={error} testID="editor-tiers-error" />
        </View>
      )}
      {isFull && <Callout tint="neutral" text={`A protocol has at most ${MAX_TIERS} tiers.`} />}
      {pasting ? (
        <PastePanel
          draft={draft}
          onCancel={() => setPasting(false)}
          onUse={(tiers) => {
            edit((current) => withTiers(current, tiers));
            onOpenTier(null);
            setPasting(false);
          }}
        />
      ) : (
        <Row basis={150}>
          <Button label="Add tier" icon="add" disabled={isFull} onPress={addTier} testID="editor-add-tier" />
          <Button label="Paste a table" icon="paste" onPress={() => setPasting(true)} testID="editor-paste" />
        </Row>
      )}
      {draft.tiers.length === 0 && (
        <Checkbox
          label="Starting dose only"
          hint="It has no tiers, so Adjust will not offer it"
          checked={draft.startOnly}
          onChange={(startOnly) => edit((current) => ({ ...current, startOnly }))}
          testID="editor-start-only"
        />
      )}
    </Section>
  );
}
