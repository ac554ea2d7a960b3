import * as SecureStore from 'expo-secure-store';

export const secretStore = {
  read: (name: string) => SecureStore.getItemAsync(name),
  write: (name: string, value: string) =>
    SecureStore.setItemAsync(name, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  remove: (name: string) => SecureStore.deleteItemAsync(name),
};
