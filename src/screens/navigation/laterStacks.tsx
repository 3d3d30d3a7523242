// The tabs that no dose needs. With their libraries they are half of the app's code.
import type { ReactNode } from 'react';
import { GluestackProvider } from '../../components/theme/GluestackProvider';
import { EditorScreen } from '../editor/EditorScreen';
import { OptionsScreen } from '../options/OptionsScreen';
import { PrivacyScreen } from '../options/PrivacyScreen';
import { ImportScreen } from '../protocols/ImportScreen';
import { NewProtocolScreen } from '../protocols/NewProtocolScreen';
import { ProtocolsScreen } from '../protocols/ProtocolsScreen';
import { ReferencesScreen } from '../references/ReferencesScreen';
import { referenceRoute } from './dosingStacks';
import { NO_HEADER, Stack } from './Stack';

function Navigator({ children }: { children: ReactNode }): ReactNode {
  return (
    <GluestackProvider>
      <Stack.Navigator screenOptions={NO_HEADER}>{children}</Stack.Navigator>
    </GluestackProvider>
  );
}

export function ProtocolsStack(): ReactNode {
  return (
    <Navigator>
      <Stack.Screen name="Protocols" component={ProtocolsScreen} />
      <Stack.Screen name="NewProtocol" getComponent={() => NewProtocolScreen} />
      <Stack.Screen name="Editor" getComponent={() => EditorScreen} getId={({ params }) => params.id} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
    </Navigator>
  );
}

export function ReferencesStack(): ReactNode {
  return (
    <Navigator>
      <Stack.Screen name="References" component={ReferencesScreen} />
      {referenceRoute}
    </Navigator>
  );
}

export function OptionsStack(): ReactNode {
  return (
    <Navigator>
      <Stack.Screen name="Options" component={OptionsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </Navigator>
  );
}
