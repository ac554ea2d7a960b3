// What a phone provides and jest's presets do not.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The library's web version does real AES, which its mock does not.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const library = require('expo-crypto/build/aes/ExpoCryptoAES.web');
  const decrypt = library.default.decryptAsync;
  // On Android 7 to 9 the output buffer is as long as the ciphertext with its tag, and all of it is returned.
  if (process.env.EXPO_OS === 'android')
    library.default.decryptAsync = async (sealed, ...rest) => {
      const buffer = new Uint8Array(sealed.combinedSize - sealed.ivSize);
      buffer.set(await decrypt(sealed, ...rest));
      return buffer;
    };
  return library;
});
jest.mock('react-native-get-location', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`, () => ({
    open: jest.fn(),
  }));

// The presets have no network, so Node's stands in.
jest.mock('axios', () => require('axios/dist/node/axios.cjs'));
globalThis.WebSocket = require('ws');
jest.mock('../src/config/server', () => ({ serverUrl: process.env.DEMO_ADDRESS }));
