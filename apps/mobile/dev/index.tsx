// The browser preview: the real app with fake device services. No phone build contains it.
import '@expo/metro-runtime';
import './preview/adapt-browser';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createFakeServices } from './fakes';
import { browserServices } from './preview/browser-services';
import { persistDeviceState } from './preview/device-state';

// Without the variable, the development server itself is serving an exported preview.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

const services = { ...createFakeServices(), ...browserServices };
persistDeviceState(services);

// End-to-end tests read and control the fakes through this property.
Object.assign(window, { fakeServices: services });

function PreviewApp() {
  return <App apiUrl={apiUrl} services={services} />;
}

registerRootComponent(PreviewApp);
