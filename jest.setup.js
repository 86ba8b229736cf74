import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import '@app/i18n';

import { afterEach, jest } from '@jest/globals';
import { cleanupAsync, configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup yields to the event loop before it unmounts, so pending
// timers of lists and navigators would update state outside act().
afterEach(cleanupAsync);
