import type { Issue } from '../protocol/issues';

/** What the editor's fields show about a draft's faults. */
export interface Feedback {
  issues: Issue[];
  /** The issue that the last Save went to, and a count of such saves, so that each goes there anew. */
  target: (Issue & { attempt: number }) | null;
}

export const NO_FEEDBACK: Feedback = { issues: [], target: null };

/** The part of the feedback that concerns one tier, or the protocol itself for null. */
export function feedbackFor({ issues, target }: Feedback, tierId: string | null): Feedback {
  const own = issues.filter((issue) => issue.tierId === tierId);
  return own.length === 0 ? NO_FEEDBACK : { issues: own, target: target?.tierId === tierId ? target : null };
}

export function fieldFeedback(
  { issues, target }: Feedback,
  field: Issue['field'],
): { error?: string; attention?: number } {
  return {
    error: issues.find((issue) => issue.field === field)?.message,
    attention: target?.field === field ? target.attempt : undefined,
  };
}

export function hasIssueIn({ issues }: Feedback, fields: readonly Issue['field'][]): boolean {
  return issues.some((issue) => fields.includes(issue.field));
}
