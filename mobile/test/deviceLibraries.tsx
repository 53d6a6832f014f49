// Stands in for the native half of each device library, so that the app's own services/device/ files run.
// These follow the libraries' types and sources; none has been held against a real phone.

jest.mock('expo/fetch', () => ({ fetch: (...args) => require('./fakeServer').fakeServer.fetch(...args) }));

// Nothing is painted here, and a frame would move the tests' clock off its whole seconds.
jest.mock('../services/afterPaint', () => ({
  afterPaint(work) {
    const timer = setTimeout(work);
    return () => clearTimeout(timer);
  },
}));

jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { fakePhone } = require('./fakePhone');
  const AppState = {
    get currentState() {
      return fakePhone.appState;
    },
    addEventListener(type, listener) {
      if (type === 'change') fakePhone.appStateListeners.add(listener);
      return { remove: () => fakePhone.appStateListeners.delete(listener) };
    },
  };
  return { __esModule: true, default: AppState };
});

jest.mock('@react-native-community/netinfo', () => {
  const { fakePhone } = require('./fakePhone');
  let settings;
  return {
    configure: (given) => (settings = given),
    addEventListener(listener) {
      if (settings?.reachabilityShouldRun() !== false)
        throw new Error('NetInfo would call a Google address.');
      fakePhone.networkListeners.add(listener);
      listener({ isConnected: fakePhone.online });
      return () => fakePhone.networkListeners.delete(listener);
    },
  };
});

jest.mock('expo-local-authentication', () => {
  const { Platform } = require('react-native');
  const { fakePhone } = require('./fakePhone');
  return {
    SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
    getEnrolledLevelAsync: async () => fakePhone.securityLevel,
    async authenticateAsync() {
      if (Platform.OS === 'android' && fakePhone.prompts.length > 0) return { success: false };
      return new Promise((resolve) => fakePhone.prompts.push((success) => resolve({ success })));
    },
    cancelAuthenticate: async () => fakePhone.prompts.shift()?.(false),
  };
});

jest.mock('expo-secure-store', () => {
  const { fakePhone } = require('./fakePhone');
  const WHEN_PASSCODE_SET_THIS_DEVICE_ONLY = 'passcode set, this device only';
  const check = (operation, options) => {
    if (options.keychainAccessible !== WHEN_PASSCODE_SET_THIS_DEVICE_ONLY)
      throw new Error('Weak protection.');
    if (fakePhone.keychainFaults.has(operation)) throw new Error('The keychain is not available.');
  };
  return {
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    async getItemAsync(name, options) {
      check('read', options);
      return fakePhone.keychain.get(name) ?? null;
    },
    async setItemAsync(name, value, options) {
      check('write', options);
      fakePhone.keychain.set(name, value);
    },
    async deleteItemAsync(name, options) {
      check('remove', options);
      fakePhone.keychain.delete(name);
    },
  };
});

jest.mock('expo-sqlite', () => {
  const { fakePhone } = require('./fakePhone');
  const bound = (values) => values.map((value) => (ArrayBuffer.isView(value) ? Buffer.from(value) : value));
  return {
    openDatabaseAsync: async () => ({
      execAsync: async (sql) => void fakePhone.database.exec(sql),
      runAsync: async (sql, ...values) => fakePhone.database.prepare(sql).run(...bound(values)),
      getFirstAsync: async (sql, ...values) => fakePhone.database.prepare(sql).get(...bound(values)) ?? null,
    }),
  };
});

jest.mock('expo-sqlite/kv-store', () => {
  const stored = new Map();
  return {
    getItemSync: (name) => stored.get(name) ?? null,
    setItemSync: (name, value) => stored.set(name, value),
  };
});

// Real AES-GCM from Node, in expo-crypto's layout: nonce, ciphertext, tag.
jest.mock('expo-crypto', () => {
  const { createCipheriv, createDecipheriv, randomBytes } = require('node:crypto');
  return {
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
      import: async (text, encoding) => Buffer.from(text, encoding),
    },
    AESSealedData: {
      fromCombined(bytes) {
        if (!ArrayBuffer.isView(bytes)) throw new Error('Android takes only bytes.');
        return Buffer.from(bytes);
      },
    },
    async aesEncryptAsync(plain, key, { additionalData }) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      const combined = Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
      return { combined: async () => combined };
    },
    async aesDecryptAsync(sealed, key, { additionalData }) {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
      decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-16));
      return Uint8Array.from(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]));
    },
  };
});

// Only the native half, since the JavaScript half decides which calls reach it.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(async () => {}),
  enableAppSwitcherProtection: jest.fn(async () => {}),
}));

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  const { fakePhone } = require('./fakePhone');
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: fakePhone.cameraAllowed }) },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

jest.mock('expo-device', () => ({ deviceName: 'Test phone', modelName: 'Test phone', osName: 'Test' }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-QA', languageCode: 'en', decimalSeparator: '.' }],
}));

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: async () => [],
}));

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { supportsOnDeviceRecognition: () => false },
}));

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
