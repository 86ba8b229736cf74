import { readFileSync } from 'node:fs';

import { APP_VERSION } from './version';

it.each([
  ['package.json', `"version": "${APP_VERSION}"`],
  ['android/app/build.gradle', `versionName "${APP_VERSION}"`],
  [
    'ios/Fixfolio.xcodeproj/project.pbxproj',
    `MARKETING_VERSION = ${APP_VERSION};`,
  ],
])('equals the version in %s', (path, expectedText) => {
  expect(readFileSync(path, 'utf8')).toContain(expectedText);
});
