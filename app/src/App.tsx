import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { ErrorState, Screen } from '@/components/ui';
import { useStartup } from '@/hooks/useStartup';
import { Navigation } from '@/navigation/Navigation';
import { reportCrash } from '@/services/crashReports';
import { ThemeContext, useChosenTheme } from '@/theme';

export function App() {
  const ready = useStartup();
  const theme = useChosenTheme();
  const { dark, colors } = theme;
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={dark ? 'light' : 'dark'} />
          <ThemeContext value={theme}>
            <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
              {ready && <Navigation />}
            </ErrorBoundary>
          </ThemeContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState title="The app ran into a problem" error={error} onRetry={() => resetErrorBoundary()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
