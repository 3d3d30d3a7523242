import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Protocol } from '../../utils/protocol/schema';

/** No route carries a patient value. */
export type StackRoutes = {
  Calculate: undefined;
  Adjust: undefined;
  Protocols: { news?: string } | undefined;
  NewProtocol: undefined;
  Editor: { id: string; copyOf?: string };
  Import: { protocols: Protocol[] };
  References: undefined;
  Reference: { id: string };
  Options: undefined;
  Privacy: undefined;
};

export type TabRoutes = Record<
  'calculate' | 'adjust' | 'protocols' | 'references' | 'options',
  NavigatorScreenParams<StackRoutes> | undefined
>;

export type ScreenProps<Name extends keyof StackRoutes> = CompositeScreenProps<
  NativeStackScreenProps<StackRoutes, Name>,
  BottomTabScreenProps<TabRoutes>
>;
