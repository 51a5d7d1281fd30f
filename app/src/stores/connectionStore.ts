import { create } from 'zustand';

interface ConnectionState {
  deviceOnline: boolean;
  /** Whether the latest call got any answer. */
  serverReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  deviceOnline: true,
  serverReachable: true,
}));

export const isOnline = (state: ConnectionState) => state.deviceOnline && state.serverReachable;

export const useOnline = () => useConnectionStore(isOnline);
