import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../base/primitives';
import { RowCard } from '../base/RowCard';
import { PickerField } from '../fields/PickerField';
import { TextField } from '../fields/TextField';
import { BOLUS_CHOICES, RATE_CHOICES } from '../fields/unitChoices';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { space } from '../theme/tokens';
import { bindDraft } from './binding';
import { DraftFold } from './DraftFold';
import { memoSection, type SectionProps } from './memoSection';

export const StartSection = memoSection(function StartSection(props: SectionProps): ReactNode {
  const { draft, edit } = props;
  return (
    <Section title="Starting dose">
      <RowCard>
        <Box style={styles.amounts}>
          <Row basis={140}>
            <PickerField
              {...bindDraft(props, 'initialBolus')}
              placeholder="None"
              picks="unit"
              picked={draft.initialBolusUnit}
              choices={BOLUS_CHOICES}
              onPick={(initialBolusUnit) => edit((current) => ({ ...current, initialBolusUnit }))}
            />
            <PickerField
              {...bindDraft(props, 'initialInfusion')}
              picks="unit"
              picked={draft.initialInfusionUnit}
              choices={RATE_CHOICES}
              onPick={(initialInfusionUnit) => edit((current) => ({ ...current, initialInfusionUnit }))}
            />
          </Row>
        </Box>
        <DraftFold
          {...props}
          title="Caps and first check"
          testID="editor-fold-caps"
          fields={{
            initialMaxBolus: (text) => `Max ${text} units`,
            initialMaxInfusion: (text) => `Max ${text} units/h`,
            firstCheckHours: (text) => `Check after ${text} h`,
          }}
        >
          <Row basis={140}>
            <TextField {...bindDraft(props, 'initialMaxBolus')} unit="units" placeholder="No cap" />
            <TextField {...bindDraft(props, 'initialMaxInfusion')} unit="units/h" placeholder="No cap" />
          </Row>
          <TextField {...bindDraft(props, 'firstCheckHours')} unit="h" />
        </DraftFold>
      </RowCard>
    </Section>
  );
});

const styles = StyleSheet.create({ amounts: { padding: space.lg } });
