import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Like the reader's settings, these stay on the device through sign-out.
export const usePlayerSettings = create(
  persist((set) => ({ speed: 1, captions: true, change: set }), {
    name: 'player-settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
