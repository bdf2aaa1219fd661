import AsyncStorage from '@react-native-async-storage/async-storage';
import { USER_DATA_PREFIX, useLoginStore } from './loginStore';

/** Returns an AsyncStorage-like store for `userId`, which is emptied when the login ends. */
export function createUserStorage(userId) {
  const buildKey = (name) => `${USER_DATA_PREFIX}.${userId}.${name}`;
  return {
    getItem: (name) => AsyncStorage.getItem(buildKey(name)),
    removeItem: (name) => AsyncStorage.removeItem(buildKey(name)),
    async setItem(name, value) {
      // A throttled write can arrive after the sign-out.
      if (useLoginStore.getState().user?.id !== userId) return;
      await AsyncStorage.setItem(buildKey(name), value);
    },
  };
}
