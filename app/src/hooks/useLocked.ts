import { useSessionStore } from '@/stores/sessionStore';

/** True while MLS data may not be shown, cached or not. */
export const useLocked = () => useSessionStore((state) => state.user?.mlsStatus !== 'verified');
