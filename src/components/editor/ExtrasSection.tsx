import type { ReactNode } from 'react';
import type { Draft } from '../../utils/draft/draft';
import { LABS } from '../../utils/labs';
import { RowCard } from '../base/RowCard';
import { Text } from '../base/Text';
import { choicesOf } from '../fields/choice';
import { Select } from '../fields/Select';
import { TextField } from '../fields/TextField';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { bindDraft } from './binding';
import { DraftFold } from './DraftFold';
import { memoSection, type SectionProps } from './memoSection';

const WEIGHT_RULES = choicesOf<Draft['weightRule']>({
  none: 'Actual or lean, as the user chooses',
  cap: 'Actual, up to a cap',
  adjusted: 'Adjusted above a threshold',
});

function SourceFold(props: SectionProps): ReactNode {
  const { unit } = LABS[props.draft.labType];
  return (
    <DraftFold
      {...props}
      title="Source, notes and calls"
      testID="editor-fold-source"
      fields={{
        indication: (text) => text,
        sourceCitation: () => 'A citation',
        note: () => 'A note',
        callBelow: (text) => `Call if less than ${text}`,
        callAbove: (text) => `Call if more than ${text}`,
      }}
    >
      <TextField {...bindDraft(props, 'indication')} />
      <TextField
        multiline
        {...bindDraft(props, 'sourceCitation')}
        hint="The policy’s number, version and date. Shown on every source card."
      />
      <TextField multiline {...bindDraft(props, 'note')} />
      <Row>
        <TextField {...bindDraft(props, 'callBelow')} unit={unit} />
        <TextField {...bindDraft(props, 'callAbove')} unit={unit} />
      </Row>
      <Text variant="caption" color="muted">
        Past either value, the result says to call the prescriber, whichever tier it is in.
      </Text>
    </DraftFold>
  );
}

function ArithmeticFold(props: SectionProps): ReactNode {
  const { draft, edit } = props;
  return (
    <DraftFold
      {...props}
      title="Rounding, bag and weight"
      testID="editor-fold-arithmetic"
      fields={{
        bolusRounding: (text) => `Boluses to ${text}`,
        rateRounding: (text) => `Rates to ${text}`,
        concentration: (text) => `${text} units/mL`,
        ...(draft.weightRule === 'cap' && { weightCapKg: (text: string): string => `Weight cap ${text} kg` }),
        ...(draft.weightRule === 'adjusted' && {
          adjustmentFactor: (text: string): string => `Weight factor ${text}`,
          adjustmentThreshold: (text: string): string => `Above ${text}% of ideal`,
        }),
      }}
    >
      <Text variant="small" color="muted">
        What you set here wins over Options.
      </Text>
      <Row>
        <TextField {...bindDraft(props, 'bolusRounding')} unit="units" />
        <TextField {...bindDraft(props, 'rateRounding')} unit="units/h" />
      </Row>
      <TextField {...bindDraft(props, 'concentration')} unit="units/mL" />
      <Select
        label="Dosing weight"
        value={draft.weightRule}
        choices={WEIGHT_RULES}
        onChange={(weightRule) => edit((current) => ({ ...current, weightRule }))}
        testID="editor-weight-rule"
      />
      {draft.weightRule === 'cap' && <TextField {...bindDraft(props, 'weightCapKg')} unit="kg" />}
      {draft.weightRule === 'adjusted' && (
        <Row basis={140}>
          <TextField {...bindDraft(props, 'adjustmentFactor')} hint="Ideal + factor × (actual − ideal)" />
          <TextField {...bindDraft(props, 'adjustmentThreshold')} unit="% of ideal" />
        </Row>
      )}
    </DraftFold>
  );
}

export const ExtrasSection = memoSection(function ExtrasSection(props: SectionProps): ReactNode {
  return (
    <Section title="If your sheet has them">
      <RowCard>
        <SourceFold {...props} />
        <ArithmeticFold {...props} />
      </RowCard>
    </Section>
  );
});
