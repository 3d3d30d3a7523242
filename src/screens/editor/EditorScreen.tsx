import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { ConfirmDialog } from '../../components/base/ConfirmDialog';
import { BasicsSection } from '../../components/editor/BasicsSection';
import { ExtrasSection } from '../../components/editor/ExtrasSection';
import { PreviewSection } from '../../components/editor/PreviewSection';
import { StartSection } from '../../components/editor/StartSection';
import { TiersSection } from '../../components/editor/TiersSection';
import { SplitScreen } from '../../components/layout/SplitScreen';
import { useApp, useProtocol } from '../../services/appContext';
import { copyDraftOf, draftOf } from '../../utils/draft/draft';
import { feedbackFor } from '../../utils/draft/feedback';
import { readDraft } from '../../utils/draft/readDraft';
import { formatCount } from '../../utils/format';
import type { ScreenProps } from '../navigation/routes';
import { DELETED } from '../protocols/DeleteDialog';
import { SavedProtocolTools } from './SavedProtocolTools';
import { TrialRun } from './TrialRun';
import { useDraft } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useUnsavedBadge } from './useUnsavedBadge';

export function EditorScreen(props: ScreenProps<'Editor'>): ReactNode {
  const { navigation, route } = props;
  const { id, copyOf } = route.params;
  const { protocols, services } = useApp();
  const stored = useProtocol(id);
  const original = useProtocol(copyOf);
  const editing = useDraft(
    () => (original ? copyDraftOf(id, original) : draftOf(id, stored ?? undefined)),
    services.clock.now,
  );
  const { draft, edit, edited, feedback, issues, protocol } = editing;
  const guard = useLeaveGuard(props, edited);
  useUnsavedBadge(props, edited);
  const [problem, setProblem] = useState<string | null>(null);
  const saving = useRef(false);

  async function save(): Promise<void> {
    if (saving.current) return;
    setProblem(null);
    if (issues.length > 0) return editing.showIssues();
    saving.current = true;
    // The date of the last edit tells copies apart, so it moves only with an edit.
    if (stored && !edited) return guard.leave();
    const saved = await protocols.getState().save([readDraft(draft, services.clock.now()).protocol]);
    if (saved.ok) return guard.leave('Protocol saved.');
    saving.current = false;
    setProblem(`${saved.message} Your draft is still here.`);
  }

  const refusal =
    editing.refused && issues.length > 0
      ? `Not saved: ${formatCount(issues.length, 'error')} to correct.`
      : null;
  const text = refusal ?? problem;
  const form = { draft, edit, feedback: feedbackFor(feedback, null) };
  return (
    <SplitScreen
      title={stored ? 'Edit protocol' : 'New protocol'}
      onBack={navigation.goBack}
      action={<Button label="Save" look="primary" compact onPress={() => void save()} testID="editor-save" />}
      message={text === null ? null : { tint: 'red', text }}
      aside={
        <>
          <PreviewSection preview={protocol} />
          <TrialRun
            key={draft.labType}
            protocol={issues.length === 0 ? protocol : null}
            onShowIssues={editing.showIssues}
          />
        </>
      }
    >
      {stored && (
        <SavedProtocolTools
          protocol={stored}
          edited={edited}
          onProblem={setProblem}
          onDuplicate={() => navigation.replace('Editor', { id: services.newId(), copyOf: id })}
          onDeleted={() => guard.leave(DELETED)}
        />
      )}
      <BasicsSection {...form} />
      <StartSection {...form} />
      <TiersSection
        {...form}
        feedback={feedback}
        preview={protocol}
        openTierId={editing.openTierId}
        onOpenTier={editing.openTier}
        newTierId={services.newId}
      />
      <ExtrasSection {...form} />
      {guard.asking && (
        <ConfirmDialog
          title="Discard your edits?"
          text="They have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.discard}
          onCancel={guard.stay}
        />
      )}
    </SplitScreen>
  );
}
