import { useState, type ReactNode } from 'react';
import type { Draft } from '../../utils/draft/draft';
import { countCleared, withDosingMode, withLabType } from '../../utils/draft/editDraft';
import { withRangeEnd } from '../../utils/draft/moveRange';
import { formatCount } from '../../utils/format';
import { LAB_TYPES, LABS } from '../../utils/labs';
import { MODE_NAMES } from '../../utils/wording/fields';
import { Card } from '../base/Card';
import { ConfirmDialog } from '../base/ConfirmDialog';
import { Text } from '../base/Text';
import { choicesOf } from '../fields/choice';
import { Select } from '../fields/Select';
import { TextField } from '../fields/TextField';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { bindDraft, type DraftProps } from './binding';

const LAB_CHOICES = LAB_TYPES.map((value) => ({ value, label: LABS[value].name }));
const MODE_CHOICES = choicesOf(MODE_NAMES);

interface Clearing {
  title: string;
  noun: string;
  change: (draft: Draft) => Draft;
}

export function BasicsSection(props: DraftProps): ReactNode {
  const { draft, edit } = props;
  const [clearing, setClearing] = useState<Clearing | null>(null);
  const cleared = ({ change }: Clearing): number => countCleared(draft, change(draft));
  const propose = (proposal: Clearing): void =>
    cleared(proposal) > 0 ? setClearing(proposal) : edit(proposal.change);

  return (
    <Section title="Protocol">
      <Card>
        <TextField {...bindDraft(props, 'name')} />
        <Row basis={150}>
          <Select
            label="Lab type"
            value={draft.labType}
            choices={LAB_CHOICES}
            onChange={(lab) =>
              propose({
                title: `Change to ${LABS[lab].name}?`,
                noun: 'bound',
                change: (current) => withLabType(current, lab),
              })
            }
            testID="editor-lab-type"
          />
          <Select
            label="Dosing mode"
            value={draft.dosingMode}
            choices={MODE_CHOICES}
            onChange={(mode) =>
              propose({
                title: `Change to ${MODE_NAMES[mode].toLowerCase()} dosing?`,
                noun: 'amount',
                change: (current) => withDosingMode(current, mode),
              })
            }
            testID="editor-dosing-mode"
          />
        </Row>
        <Row>
          {(['rangeLow', 'rangeHigh'] as const).map((end) => (
            <TextField
              key={end}
              {...bindDraft(props, end)}
              unit={LABS[draft.labType].unit}
              onChangeText={(text) => edit((current) => withRangeEnd(current, end, text))}
            />
          ))}
        </Row>
        {draft.rangeLink && (
          <Text variant="caption" color="muted">
            The no-change tier and its neighbours’ adjoining bounds move with the range. Check them below.
          </Text>
        )}
      </Card>
      {clearing && (
        <ConfirmDialog
          title={clearing.title}
          text={`This clears ${formatCount(cleared(clearing), clearing.noun)}, since the same figures would mean something else.`}
          confirmLabel="Clear them"
          onCancel={() => setClearing(null)}
          onConfirm={() => {
            edit(clearing.change);
            setClearing(null);
          }}
        />
      )}
    </Section>
  );
}
