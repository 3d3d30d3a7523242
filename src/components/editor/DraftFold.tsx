import type { ReactNode } from 'react';
import type { DraftText } from '../../utils/draft/draft';
import { hasIssueIn } from '../../utils/draft/feedback';
import { Fold } from '../base/Fold';
import type { SectionProps } from './memoSection';

type Field = DraftText & keyof SectionProps['draft'];

interface Props extends SectionProps {
  title: string;
  /** The fields inside, each with how it reads in the summary once it is filled. */
  fields: Partial<Record<Field, (text: string) => string>>;
  testID: string;
  children: ReactNode;
}

export function DraftFold({ draft, feedback, title, fields, testID, children }: Props): ReactNode {
  const names = Object.keys(fields) as Field[];
  const filled = names
    .filter((name) => draft[name].trim() !== '')
    .map((name) => fields[name]?.(draft[name].trim()));
  return (
    <Fold
      title={title}
      summary={filled.join(' · ') || 'None set'}
      needed={hasIssueIn(feedback, names)}
      testID={testID}
    >
      {children}
    </Fold>
  );
}
