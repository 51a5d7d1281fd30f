import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { App } from '@/App';
import { SCREENS } from '@/navigation/screens';
import { endSession } from '@/services/session';
import { CACHED_USER_KEY } from '@/utils/cache';
import { tokenStorage } from '@/utils/tokenStorage';
import { server } from './server';

/** Lets calls, timers and renders finish. */
export const settle = (first?: () => void) =>
  act(async () => {
    first?.();
    await jest.advanceTimersByTimeAsync(500);
  });

/** Starts the whole app by a link to one screen, as a member with this status, or signed out with none. */
export async function openApp(
  route: keyof typeof SCREENS,
  params = {},
  mlsStatus: string | null = 'verified',
) {
  if (mlsStatus) {
    const user = { ...server.replies['GET /me'], mlsStatus };
    server.overrides['GET /me'] = user;
    await tokenStorage.write('token');
    await AsyncStorage.setItem(CACHED_USER_KEY, JSON.stringify(user));
  }
  const link = `mls-assistant://app/${SCREENS[route].path}?${new URLSearchParams(params)}`;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  render(<App />);
  await settle();
  await settle();
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await settle();
}

afterEach(async () => {
  await settle(endSession);
  queryClient.clear();
  Object.assign(server, { overrides: {}, streams: [] });
});
