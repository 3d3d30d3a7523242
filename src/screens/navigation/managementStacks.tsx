// The tabs that no dose needs. With their libraries they are half of the app's code.
import type { ReactNode } from 'react';
import { EditorScreen } from '../editor/EditorScreen';
import { OptionsScreen } from '../options/OptionsScreen';
import { PrivacyScreen } from '../options/PrivacyScreen';
import { ImportScreen } from '../protocols/ImportScreen';
import { NewProtocolScreen } from '../protocols/NewProtocolScreen';
import { ProtocolsScreen } from '../protocols/ProtocolsScreen';
import { NO_HEADER, Stack } from './Stack';

export function ProtocolsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Protocols" component={ProtocolsScreen} />
      <Stack.Screen name="NewProtocol" getComponent={() => NewProtocolScreen} />
      <Stack.Screen name="Editor" getComponent={() => EditorScreen} getId={({ params }) => params.id} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
    </Stack.Navigator>
  );
}

export function OptionsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Options" component={OptionsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </Stack.Navigator>
  );
}
