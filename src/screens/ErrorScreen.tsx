import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../components/base/Button';
import { EmptyState } from '../components/base/EmptyState';
import { Screen } from '../components/layout/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen standalone title="Tierline">
      <EmptyState
        icon="alert"
        title="Something went wrong"
        text="Do not rely on the last result. Your saved protocols and settings are safe. Starting again clears the patient’s values."
      >
        <Button
          label="Start again"
          icon="reset"
          look="primary"
          onPress={resetErrorBoundary}
          testID="error-restart"
        />
      </EmptyState>
    </Screen>
  );
}
