import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ComponentType, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Menu } from '@/components/shell/Menu';
import { useUserRefresh } from '@/hooks/useUserRefresh';
import { useSessionStore } from '@/stores/sessionStore';
import { useTheme } from '@/theme';
import type { Routes } from './routes';
import { ScreenLayer } from './ScreenLayer';
import { reachableScreens, SCREENS } from './screens';

const Stack = createStackNavigator<Routes>();

// In a browser, a list draws all its rows if its screen is detached or its card does not fill the window.
const SCREEN_OPTIONS = { headerShown: false, detachPreviousScreen: false, cardStyle: { flex: 1 } };

const linking: LinkingOptions<Routes> = {
  prefixes: ['mls-assistant://'],
  config: {
    // The web build shares its origin with the API.
    path: 'app',
    initialRouteName: 'Home',
    screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
  },
};

export function Navigation() {
  useUserRefresh();
  const status = useSessionStore((state) => state.user?.mlsStatus);
  const still = useReducedMotion();
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <View style={styles.beside}>
          {status === 'verified' && <Menu />}
          <View role="main" style={styles.fill}>
            <Stack.Navigator
              screenOptions={still ? { ...SCREEN_OPTIONS, animation: 'none' } : SCREEN_OPTIONS}
              screenLayout={({ children }) => <ScreenLayer>{children}</ScreenLayer>}
            >
              {reachableScreens(status).map((name) => (
                <Stack.Screen key={name} name={name} component={SCREENS[name].component as ComponentType} />
              ))}
            </Stack.Navigator>
          </View>
        </View>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
