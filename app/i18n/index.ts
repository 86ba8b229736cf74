import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from './en/auth.json';
import businesses from './en/businesses.json';
import common from './en/common.json';
import errors from './en/errors.json';
import inventory from './en/inventory.json';
import items from './en/items.json';
import messaging from './en/messaging.json';
import navigation from './en/navigation.json';
import photos from './en/photos.json';
import platform from './en/platform.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';

const en = {
  auth,
  businesses,
  common,
  errors,
  inventory,
  items,
  messaging,
  navigation,
  photos,
  platform,
  reminders,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
