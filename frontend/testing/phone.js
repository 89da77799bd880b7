import AsyncStorage from '@react-native-async-storage/async-storage';

// The state of the stand-in phone.
export const phone = {
  networkListeners: new Set(),
  tapListeners: new Set(),
  appStateListeners: new Set(),
};

export async function resetPhone() {
  Object.assign(phone, {
    appState: 'active',
    online: true,
    linkType: 'wifi',
    socket: null,
    route: (config, send) => send(config),
    link: null,
    // eslint-disable-next-line no-restricted-globals -- this runs in Node
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    keychain: new Map(),
    permission: 'undetermined',
    answerToPermissionPrompt: 'granted',
    allowsSound: true,
    lastTap: null,
    channels: new Map(),
    shown: [],
    scheduled: new Map(),
    files: new Map(),
    freeBytes: 2 ** 33,
    halfway: null,
    player: null,
    keptAwake: new Set(),
    cameraAllowed: true,
    picked: null,
    heldImages: new Set(),
    datePicker: null,
  });
  await AsyncStorage.clear();
}
