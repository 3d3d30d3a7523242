import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
// In a browser this starts fetching the second script.
import './src/screens/navigation/laterTabs';
import { deviceServices } from './src/services/device/deviceServices';

void SplashScreen.preventAutoHideAsync();

registerRootComponent(() => <App services={deviceServices} onReady={SplashScreen.hide} />);
