// Each tab has its own stack, so that the tab bar never leaves. With inline requires (metro.config.js),
// a screen that is given by getComponent runs no code until it is first opened.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Screens draw their own headers. Unless it is replaced, the hidden default one is still loaded. */
export const NO_HEADER = { headerShown: false, header: (): null => null };
