import { create } from 'zustand';

interface MenuState {
  open: boolean;
  show: () => void;
  hide: () => void;
}

export const useMenuStore = create<MenuState>()((set) => ({
  open: false,
  show: () => set({ open: true }),
  hide: () => set({ open: false }),
}));
