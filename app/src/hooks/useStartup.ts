import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/services/connection';
import { reportCrash } from '@/services/crashReports';
import { restoreSession } from '@/services/session';
import { fontFiles } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** True once the fonts and the last session are loaded. If either fails, the app starts without it. */
export function useStartup() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession()
      .catch(reportCrash)
      .then(() => setRestored(true));
    return watchConnection();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
