import './preview.css';

import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { persistSession } from '@app/data/session';
import { createBrowserServices } from '@dev/services/browser';
import { signInWithMailedCode } from '@dev/testLogins';

const pageUrl = new URL(window.location.href);
const apiUrl = `${pageUrl.origin}/api`;
const mailUrl = `${pageUrl.origin}/mail`;
const login = pageUrl.searchParams.get('login');
const deviceName = pageUrl.searchParams.get('device') ?? login ?? 'default';

const services = await createBrowserServices({ deviceName });

if (login) {
  const session = await signInWithMailedCode({ apiUrl, mailUrl }, login);
  await persistSession(services, session);

  // A reload then restarts the app on the same device instead of signing in again.
  pageUrl.searchParams.delete('login');
  pageUrl.searchParams.set('device', deviceName);
  window.history.replaceState(null, '', pageUrl);
}

function Root() {
  return <App services={services} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent('Fixfolio', () => Root);
AppRegistry.runApplication('Fixfolio', {
  rootTag: document.getElementById('root'),
});
