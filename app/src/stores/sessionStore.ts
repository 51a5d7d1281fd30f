import type { User } from '@mls/core/contracts';
import { create } from 'zustand';

interface SessionState {
  token: string | null;
  user: User | null;
  setUser: (user: User) => void;
}

export const useSessionStore = create<SessionState>()((set, get) => ({
  token: null,
  user: null,
  setUser: (user) => {
    // A reply that arrives after signing out must not bring its user back.
    if (get().user?.id === user.id) set({ user });
  },
}));

/** The signed-in agent; null only while a screen is on its way out after signing out. */
export const useUser = () => useSessionStore((state) => state.user);
