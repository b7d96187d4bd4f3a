import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import type { Persistor } from 'redux-persist';

import { useDevice, useLanguage } from '@/hooks';
import { createI18n } from '@/i18n/create-i18n';
import { fontAssets } from '@/theme/fonts';
import { createTheme, ThemeContext } from '@/theme/theme';

/** Provides the texts, fonts, theme and layout direction, then hides the splash screen. */
export function AppearanceProvider({
  persistor,
  children,
}: PropsWithChildren<{ persistor: Persistor }>): ReactNode {
  const { locale } = useDevice();
  const { language } = useLanguage();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  const i18n = useMemo(() => createI18n(language), [language]);
  const direction = i18n.dir();
  const theme = useMemo(
    () => createTheme(colorScheme, language, direction),
    [colorScheme, language, direction],
  );

  useEffect(() => {
    void persistor.flush().then(() => locale.applyDirection(direction));
  }, [direction, locale, persistor]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style="auto" />
        {isReady && children}
      </ThemeContext>
    </I18nextProvider>
  );
}
