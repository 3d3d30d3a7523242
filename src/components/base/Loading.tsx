import { Spinner } from '@gluestack-ui/themed/build/components/Spinner';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/theme';

export function Loading({ label }: { label: string }): ReactNode {
  return <Spinner aria-label={label} color={useTheme().colors.accent} />;
}
