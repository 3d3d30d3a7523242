import { useMemo, useState, type ReactNode } from 'react';
import type { Draft, TierDraft } from '../../utils/draft/draft';
import { readTierDraft } from '../../utils/draft/readTierDraft';
import { formatCount } from '../../utils/format';
import { NO_STATED_UNITS, pasteTable, type PastedTable } from '../../utils/paste/pasteTable';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { Card } from '../base/Card';
import { Text } from '../base/Text';
import { Select } from '../fields/Select';
import { TextField } from '../fields/TextField';
import { BOLUS_CHOICES, RATE_CHOICES } from '../fields/unitChoices';
import { Column, Row } from '../layout/Row';
import { WORDS } from './binding';
import { TierSummary } from './TierSummary';

const LEFT_OUT_SHOWN = 8;

function Review({ tiers, leftOut }: PastedTable): ReactNode {
  const flags = tiers.flatMap((tier) => readTierDraft(tier).issues).length;
  const found = `Found ${formatCount(tiers.length, 'tier')}.`;
  const unlisted = leftOut.length - LEFT_OUT_SHOWN;
  return (
    <Column testID="paste-review">
      {flags > 0 ? (
        <Callout
          announce
          tint="amber"
          text={`${found} ${formatCount(flags, 'cell')} could not be read, and must be filled in before Save.`}
        />
      ) : (
        <Callout announce tint="accent" text={`${found} Check each against the sheet.`} />
      )}
      {tiers.map((tier) => (
        <TierSummary key={tier.id} draft={tier} issues={readTierDraft(tier).issues} />
      ))}
      {leftOut.length > 0 && (
        <Text variant="small" color="muted">
          {['Left out, as not tiers:', ...leftOut.slice(0, LEFT_OUT_SHOWN)].join('\n')}
          {unlisted > 0 && `\nand ${formatCount(unlisted, 'more line')}`}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  draft: Draft;
  onUse: (tiers: TierDraft[]) => void;
  onChangeText: (text: string) => void;
  onCancel: () => void;
}

/** The author reviews what was read before it replaces any tier. */
export function PastePanel({
  draft: { labType, dosingMode, tiers, pasted },
  onChangeText,
  onUse,
  onCancel,
}: Props): ReactNode {
  const text = pasted ?? '';
  const [units, setUnits] = useState(NO_STATED_UNITS);
  const read = useMemo(
    () => (text.trim() === '' ? null : pasteTable(text, { labType, dosingMode }, units)),
    [text, labType, dosingMode, units],
  );
  const table = read?.ok ? read.value : null;
  return (
    <Card>
      <TextField
        {...WORDS}
        multiline
        autoFocus
        label="Paste a table"
        hint="Copy it from a spreadsheet or Word, with its headings."
        value={text}
        error={read?.ok === false ? read.message : undefined}
        onChangeText={(changed) => {
          onChangeText(changed);
          setUnits(NO_STATED_UNITS);
        }}
        testID="paste-text"
      />
      {(units.bolusUnit !== null || table?.unitsWanted.includes('bolusUnit')) && (
        <Select
          label="Boluses that state no unit are in"
          value={units.bolusUnit}
          choices={BOLUS_CHOICES}
          onChange={(bolusUnit) => setUnits({ ...units, bolusUnit })}
          testID="paste-bolus-unit"
        />
      )}
      {(units.rateUnit !== null || table?.unitsWanted.includes('rateUnit')) && (
        <Select
          label="Changes that state no unit are in"
          value={units.rateUnit}
          choices={RATE_CHOICES}
          onChange={(rateUnit) => setUnits({ ...units, rateUnit })}
          testID="paste-rate-unit"
        />
      )}
      {table && <Review {...table} />}
      <Row>
        <Button label="Cancel" look="outlined" onPress={onCancel} testID="paste-cancel" />
        <Button
          label={tiers.length > 0 ? 'Replace tiers' : 'Use these tiers'}
          look="primary"
          disabled={!table}
          onPress={() => table && onUse(table.tiers)}
          testID="paste-use"
        />
      </Row>
    </Card>
  );
}
