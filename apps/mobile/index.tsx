import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { nativeServices } from './src/services/native';
import { parseApiUrl } from './src/utils/api-url';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });

function PhoneApp() {
  return <App apiUrl={apiUrl} services={nativeServices} />;
}

registerRootComponent(PhoneApp);
