import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const TEXT_SIZES = [1, 1.25, 1.5, 1.75, 2];
export const VOICE_SPEEDS = [1, 0.75, 1.25, 1.5];

// These suit a pair of eyes and a screen, so they stay on the device through sign-out.
export const useReaderSettings = create(
  persist(() => ({ size: 1, speed: 1 }), {
    name: 'reader-settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
