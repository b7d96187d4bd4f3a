import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import type { Language } from '@kavua/common/language';
import { createI18n } from '@/i18n/create-i18n';
import { useTheme } from '@/theme';
import { createTheme, ThemeContext } from '@/theme/theme';

/** Renders a screen that a client reads in their own language and direction, whatever the app's. */
export function LanguageScope({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactNode {
  const { colorScheme } = useTheme();
  const i18n = useMemo(() => createI18n(language), [language]);
  const theme = useMemo(
    () => createTheme(colorScheme, language, i18n.dir()),
    [colorScheme, i18n, language],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <View style={{ flex: 1, direction: theme.direction }}>{children}</View>
      </ThemeContext>
    </I18nextProvider>
  );
}
