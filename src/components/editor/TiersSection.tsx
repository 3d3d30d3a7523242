import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withNewTier, withTiers } from '../../utils/draft/editDraft';
import { fieldFeedback } from '../../utils/draft/feedback';
import { MAX_TIERS } from '../../utils/limits';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { Text } from '../base/Text';
import { Checkbox } from '../fields/Checkbox';
import { useReveal } from '../layout/reveal';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { PastePanel } from './PastePanel';
import { TierList, type TierListProps } from './TierList';

export function TiersSection({
  newTierId,
  ...props
}: TierListProps & { newTierId: () => string }): ReactNode {
  const { draft, feedback, edit, onOpenTier } = props;
  const setPasted = (pasted: string | null): void => edit((current) => ({ ...current, pasted }));
  const { error, attention } = fieldFeedback(feedback, 'tiers');
  const errorView = useReveal(attention);
  const isFull = draft.tiers.length >= MAX_TIERS;
  const addTier = (): void => {
    const id = newTierId();
    edit((current) => withNewTier(current, id));
    onOpenTier(id);
  };

  return (
    <Section title="Tiers">
      {draft.tiers.length > 0 ? (
        <TierList {...props} />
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
      {draft.pasted !== null ? (
        <PastePanel
          draft={draft}
          onChangeText={setPasted}
          onCancel={() => setPasted(null)}
          onUse={(tiers) => {
            edit((current) => withTiers(current, tiers));
            onOpenTier(null);
            setPasted(null);
          }}
        />
      ) : (
        <Row basis={150}>
          <Button label="Add tier" icon="add" disabled={isFull} onPress={addTier} testID="editor-add-tier" />
          <Button label="Paste a table" icon="paste" onPress={() => setPasted('')} testID="editor-paste" />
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
