import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './src/App';
import { nativeServices } from './src/services/native';
import { parseApiUrl } from './src/utils/api-url';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });

void SplashScreen.preventAutoHideAsync();

function PhoneApp() {
  return <App apiUrl={apiUrl} onReady={SplashScreen.hide} services={nativeServices} />;
}

registerRootComponent(PhoneApp);
