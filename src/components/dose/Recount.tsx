import type { ReactNode } from 'react';
import type { CalcResult } from '../../utils/dosing/result';
import { hasClockTimes } from '../../utils/wording/result';
import { Button } from '../base/Button';

/** For a result that stayed on screen until the pump was changed. */
export function Recount({ result, onRecount }: { result: CalcResult; onRecount: () => void }): ReactNode {
  return (
    hasClockTimes(result) && (
      <Button
        label="Count the times from now"
        icon="clock"
        look="plain"
        onPress={onRecount}
        testID="recount"
      />
    )
  );
}
