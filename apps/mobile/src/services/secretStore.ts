import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// The iOS keychain outlives an uninstall. AsyncStorage does not, so a mark there tells this install's secrets apart.
const markOf = (name: string) => `has-secret/${name}`;

export const secretStore = {
  read: async (name: string) =>
    (await AsyncStorage.getItem(markOf(name))) ? SecureStore.getItemAsync(name) : null,
  async write(name: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(name, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!(await AsyncStorage.getItem(markOf(name)))) await AsyncStorage.setItem(markOf(name), 'yes');
  },
  remove: (name: string) => SecureStore.deleteItemAsync(name),
};
