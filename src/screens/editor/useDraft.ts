import { useCallback, useMemo, useState } from 'react';
import type { Edit } from '../../components/editor/binding';
import type { Draft } from '../../utils/draft/draft';
import { isEdited } from '../../utils/draft/editDraft';
import type { Feedback } from '../../utils/draft/feedback';
import { earlyIssues, readDraft, type DraftReading } from '../../utils/draft/readDraft';
import { sortedTiers } from '../../utils/draft/readTierDraft';

export interface DraftEditing extends DraftReading {
  draft: Draft;
  edited: boolean;
  feedback: Feedback;
  /** Whether Save has been refused, after which every issue shows. */
  refused: boolean;
  openTierId: string | null;
  edit: Edit;
  openTier: (id: string | null) => void;
  showIssues: () => void;
}

export function useDraft(start: () => Draft, now: () => number): DraftEditing {
  const [original] = useState(start);
  const [openedAt] = useState(now);
  const [draft, setDraft] = useState(original);
  const [openTierId, setOpenTierId] = useState<string | null>(null);
  const [attempts, setAttempts] = useState(0);
  const [target, setTarget] = useState<Feedback['target']>(null);
  const reading = useMemo(() => readDraft(draft, openedAt), [draft, openedAt]);

  const edit: Edit = useCallback((change) => {
    setDraft(change);
    setTarget(null);
  }, []);

  // Tiers move into order between edits, never under the author's finger.
  const openTier = useCallback(
    (id: string | null): void => {
      edit((current) => ({ ...current, tiers: sortedTiers(current.tiers) }));
      setOpenTierId(id);
    },
    [edit],
  );

  const showIssues = (): void => {
    const [first] = reading.issues;
    if (!first) return;
    openTier(first.tierId);
    setTarget({ ...first, attempt: attempts + 1 });
    setAttempts(attempts + 1);
  };

  const refused = attempts > 0;
  return {
    ...reading,
    draft,
    edited: isEdited(draft, original),
    feedback: { issues: refused ? reading.issues : earlyIssues(draft, reading, openTierId), target },
    refused,
    openTierId,
    edit,
    openTier,
    showIssues,
  };
}
