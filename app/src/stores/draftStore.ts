import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { cachedAs } from '@/utils/cache';

/** The key of the draft that belongs to no conversation yet. */
export const NEW_CHAT = 'new';

interface Question {
  id: string;
  text: string;
}

interface Draft {
  text: string;
  /** Sent, but not yet accepted by the server. It is kept here so that no failure or restart loses it. */
  held?: Question;
  /** Came back unsent. The server may have it after all, so the same words go again under the same id. */
  returned?: Question;
}

interface DraftState {
  drafts: Record<string, Draft | undefined>;
  write: (key: string, text: string) => void;
  hold: (key: string, text: string) => Question;
  release: (key: string) => void;
  giveBack: (key: string) => void;
  discard: (key: string) => void;
}

export const useDraftStore = create<DraftState>()(
  persist(
    (set, get) => {
      const draftOf = (key: string) => get().drafts[key] ?? { text: '' };
      const save = (key: string, draft?: Draft) => set({ drafts: { ...get().drafts, [key]: draft } });
      return {
        drafts: {},
        write: (key, text) => save(key, { ...draftOf(key), text }),
        hold: (key, text) => {
          const { returned, ...draft } = draftOf(key);
          const held = returned?.text === text ? returned : { id: randomUUID(), text };
          save(key, { ...draft, held });
          return held;
        },
        release: (key) => {
          const { text } = draftOf(key);
          save(key, text ? { text } : undefined);
        },
        giveBack: (key) => {
          const { held, text } = draftOf(key);
          if (held) save(key, { text: text ? `${held.text}\n${text}` : held.text, returned: held });
        },
        discard: (key) => save(key),
      };
    },
    {
      ...cachedAs<DraftState>('drafts'),
      onRehydrateStorage: () => (state) => {
        for (const key of Object.keys(state?.drafts ?? {})) state?.giveBack(key);
      },
    },
  ),
);

export const draftText = (key: string) => (state: DraftState) => state.drafts[key]?.text ?? '';
