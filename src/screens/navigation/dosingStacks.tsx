import type { ReactNode } from 'react';
import { AdjustScreen } from '../calculator/AdjustScreen';
import { CalculateScreen } from '../calculator/CalculateScreen';
import { ReferenceScreen } from '../references/ReferenceScreen';
import { NO_HEADER, Stack } from './Stack';

export const referenceRoute = <Stack.Screen name="Reference" getComponent={() => ReferenceScreen} />;

export function CalculateStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Calculate" component={CalculateScreen} />
      {referenceRoute}
    </Stack.Navigator>
  );
}

export function AdjustStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Adjust" component={AdjustScreen} />
      {referenceRoute}
    </Stack.Navigator>
  );
}
