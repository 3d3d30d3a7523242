// Joins a text field to its place in the draft: label, text, error and test id.
import type { Draft, DraftText, TierDraft, TierText } from '../../utils/draft/draft';
import { fieldFeedback, type Feedback } from '../../utils/draft/feedback';
import { FIELD_LABELS, TIER_FIELD_LABELS } from '../../utils/wording/fields';
import { GLUESTACK_INPUT } from '../fields/gluestackInput';
import type { TextFieldProps } from '../fields/TextField';

export type Edit = (change: (draft: Draft) => Draft) => void;

export interface DraftProps<Key extends keyof Draft = keyof Draft> {
  draft: Pick<Draft, Key>;
  feedback: Feedback;
  edit: Edit;
}

export interface TierProps {
  tier: TierDraft;
  feedback: Feedback;
  onChange: (change: Partial<TierDraft>) => void;
}

const WORD_FIELDS: (DraftText | TierText)[] = ['name', 'indication', 'sourceCitation', 'note'];

/** Figures keep the plain input: gluestack's draws twice at each key. */
export const WORDS = { words: true, parts: GLUESTACK_INPUT };

function kebab(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function bindDraft<Field extends DraftText>(
  { draft, feedback, edit }: DraftProps<NoInfer<Field>>,
  field: Field,
): TextFieldProps {
  return {
    label: FIELD_LABELS[field],
    value: draft[field],
    onChangeText: (text) => edit((current) => ({ ...current, [field]: text })),
    testID: `editor-${kebab(field)}`,
    ...(WORD_FIELDS.includes(field) && WORDS),
    ...fieldFeedback(feedback, field),
  };
}

export function bindTier({ tier, feedback, onChange }: TierProps, field: TierText): TextFieldProps {
  return {
    label: TIER_FIELD_LABELS[field],
    value: tier[field],
    onChangeText: (text) => onChange({ [field]: text }),
    testID: `tier-${kebab(field)}`,
    ...(WORD_FIELDS.includes(field) && WORDS),
    ...fieldFeedback(feedback, field),
  };
}
