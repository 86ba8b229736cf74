import '@app/platform/native/polyfills';

import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { createNativeServices } from '@app/platform/native';

import { name as appName } from './app.json';

const configuredUrl = process.env.FIXFOLIO_API_URL || 'http://localhost:8000';
const apiUrl = configuredUrl.replace(/\/$/, '');
const services = createNativeServices({ apiUrl });

function Root() {
  return <App services={services} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
