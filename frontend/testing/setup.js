import { configure } from '@testing-library/react-native';
import { resetPhone } from './phone';

// Only native modules are replaced. Each stand-in keeps its state where tests can see and set it.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/AppState/AppState', () => require('./mocks/appState'));
jest.mock('@react-native-community/netinfo', () => require('./mocks/netinfo'));
jest.mock('@react-native-community/datetimepicker', () => require('./mocks/datePicker'));
jest.mock('expo-secure-store', () => require('./mocks/secureStore'));
jest.mock('expo-notifications', () => require('./mocks/notifications'));
jest.mock('expo-file-system', () => require('./mocks/fileSystem'));
jest.mock('expo-camera', () => require('./mocks/camera'));
jest.mock('expo-image-picker', () => require('./mocks/pickers'));
jest.mock('expo-document-picker', () => require('./mocks/pickers'));
jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator'));
jest.mock('expo-keep-awake', () => require('./mocks/keepAwake'));
jest.mock('expo-video', () => require('./mocks/video'));
jest.mock('expo-speech', () => require('./mocks/speech'));
jest.mock('expo-linking', () => ({ getLinkingURL: () => require('./phone').phone.link }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: require('./phone').phone.timeZone }],
}));
jest.mock('expo-image', () => {
  const { View } = require('react-native');
  return {
    Image: Object.assign((props) => require('react').createElement(View, props), {
      clearDiskCache: jest.fn(),
    }),
  };
});

global.WebSocket = require('./mocks/webSocket').PhoneSocket;
global.FormData = require('react-native/Libraries/Network/FormData').default;
require('axios').defaults.adapter = require('./mocks/networking').phoneAdapter;

// Replies from a real server arrive outside act(), which React would otherwise report each time.
const reportError = console.error;
console.error = (message, ...rest) =>
  String(message).includes('act(') || reportError(message, ...rest);

// The stack navigator reads a deprecated React Native export when it loads.
const warn = console.warn;
console.warn = (message, ...rest) =>
  String(message).startsWith('InteractionManager') || warn(message, ...rest);

configure({ asyncUtilTimeout: 20_000 });
beforeEach(resetPhone);
