// Each tab has its own stack, so that the tab bar never leaves. With inline requires (metro.config.js),
// getComponent also keeps a screen's code from running until the screen is first opened.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AdjustScreen } from '../calculator/AdjustScreen';
import { CalculateScreen } from '../calculator/CalculateScreen';
import { EditorScreen } from '../editor/EditorScreen';
import { OptionsScreen } from '../options/OptionsScreen';
import { PrivacyScreen } from '../options/PrivacyScreen';
import { ImportScreen } from '../protocols/ImportScreen';
import { NewProtocolScreen } from '../protocols/NewProtocolScreen';
import { ProtocolsScreen } from '../protocols/ProtocolsScreen';
import { ReferenceScreen } from '../references/ReferenceScreen';
import { ReferencesScreen } from '../references/ReferencesScreen';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const OPTIONS = { headerShown: false };

const reference = <Stack.Screen name="Reference" getComponent={() => ReferenceScreen} />;

export function CalculateStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Calculate" component={CalculateScreen} />
      {reference}
    </Stack.Navigator>
  );
}

export function AdjustStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Adjust" component={AdjustScreen} />
      {reference}
    </Stack.Navigator>
  );
}

export function ProtocolsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Protocols" component={ProtocolsScreen} />
      <Stack.Screen name="NewProtocol" getComponent={() => NewProtocolScreen} />
      <Stack.Screen name="Editor" getComponent={() => EditorScreen} getId={({ params }) => params.id} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
    </Stack.Navigator>
  );
}

export function ReferencesStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="References" component={ReferencesScreen} />
      {reference}
    </Stack.Navigator>
  );
}

export function OptionsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Options" component={OptionsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </Stack.Navigator>
  );
}
