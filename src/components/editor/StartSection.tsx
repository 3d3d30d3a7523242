import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../base/Card';
import { TextField } from '../fields/TextField';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { space } from '../theme/tokens';
import { AmountField, BOLUS_CHOICES, RATE_CHOICES } from './AmountField';
import { bindDraft, type DraftProps } from './binding';
import { DraftFold } from './DraftFold';

export function StartSection(props: DraftProps): ReactNode {
  const { draft, edit } = props;
  return (
    <Section title="Starting dose">
      <RowCard>
        <View style={styles.amounts}>
          <Row basis={140}>
            <AmountField
              {...bindDraft(props, 'initialBolus')}
              placeholder="None"
              unit={draft.initialBolusUnit}
              choices={BOLUS_CHOICES}
              onChangeUnit={(initialBolusUnit) => edit((current) => ({ ...current, initialBolusUnit }))}
            />
            <AmountField
              {...bindDraft(props, 'initialInfusion')}
              unit={draft.initialInfusionUnit}
              choices={RATE_CHOICES}
              onChangeUnit={(initialInfusionUnit) => edit((current) => ({ ...current, initialInfusionUnit }))}
            />
          </Row>
        </View>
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
}

const styles = StyleSheet.create({ amounts: { padding: space.lg } });
