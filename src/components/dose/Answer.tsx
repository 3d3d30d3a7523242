import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../base/Button';
import { useReveal } from '../layout/reveal';
import { Inline } from '../layout/Row';
import { DoseCard } from './DoseCard';
import { NoDose, type CalculationProps } from './NoDose';

/** The dose, or the reason why there is none. */
export function Answer({ attention, ...props }: CalculationProps & { attention?: number }): ReactNode {
  const view = useReveal(attention);
  const { calculation, actions, idPrefix } = props;
  const { result } = calculation;
  return (
    // Phones are told of a result once it settles, so only the web needs a live region.
    <View ref={view} collapsable={false} aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
      {result ? <DoseCard result={result} idPrefix={idPrefix} /> : <NoDose {...props} />}
      {result?.notices.some((notice) => notice.kind === 'exception') && (
        <Inline>
          <Button
            label="Change when heparin began"
            look="plain"
            onPress={() => actions.choose({ startedRecently: null })}
            testID={`${idPrefix}-recent-change`}
          />
        </Inline>
      )}
    </View>
  );
}
