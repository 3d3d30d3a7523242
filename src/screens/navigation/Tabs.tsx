import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { memo, Suspense, useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Box } from '../../components/base/primitives';
import { TabBar } from '../../components/layout/TabBar';
import { useTheme } from '../../components/theme/theme';
import { capitalize } from '../../utils/format';
import { AdjustStack, CalculateStack } from './dosingStacks';
import { OptionsStack, ProtocolsStack, ReferencesStack } from './laterTabs';
import type { TabRoutes } from './routes';
import { NO_HEADER } from './Stack';

const Tab = createBottomTabNavigator<TabRoutes>();

/** A hidden tab is dropped, so that it holds no old dose and costs a keystroke nothing. */
function TabContent({ keep, children }: PropsWithChildren<{ keep: boolean }>): ReactNode {
  const inFront = useIsFocused();
  if (!keep) return inFront ? children : null;
  // A browser would leave the hidden tab's controls in the tab order.
  return (
    <Box style={{ flex: 1, display: inFront || Platform.OS !== 'web' ? 'flex' : 'none' }}>{children}</Box>
  );
}

/** Protocols alone is kept, for the sake of an open draft. */
function tabLayout({ route, children }: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  return (
    <TabContent keep={route.name === 'protocols'}>
      <Suspense>{children}</Suspense>
    </TabContent>
  );
}

function renderTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const tabs = state.routes.map((route, index) => ({
    id: route.name as keyof TabRoutes,
    label: capitalize(route.name),
    selected: index === state.index,
    badge: descriptors[route.key]?.options.tabBarBadge?.toString(),
    onPress: (): void => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (index !== state.index) navigation.navigate(route.name);
    },
  }));
  return <TabBar tabs={tabs} />;
}

export const Tabs = memo(function Tabs(): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.ground },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar} screenLayout={tabLayout}>
        <Tab.Screen name="calculate" component={CalculateStack} />
        <Tab.Screen name="adjust" component={AdjustStack} />
        <Tab.Screen name="protocols" component={ProtocolsStack} />
        <Tab.Screen name="references" component={ReferencesStack} />
        <Tab.Screen name="options" component={OptionsStack} />
      </Tab.Navigator>
    </NavigationContainer>
  );
});
