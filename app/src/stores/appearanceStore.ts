import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface AppearanceState {
  appearance: Appearance;
  choose: (appearance: Appearance) => void;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist((set) => ({ appearance: 'system', choose: (appearance) => set({ appearance }) }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
