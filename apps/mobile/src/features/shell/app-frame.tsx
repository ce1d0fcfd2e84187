import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import Head from 'expo-router/head';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CurrentDialog } from '@/components/ui';
import { queryClient } from '@/features/queries/query-client';
import { palettes, SchemeContext } from '@/theme';

/** What every screen sits in: the theme, the server-data cache and the dialog. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { height } = useWindowDimensions();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = palettes[scheme];
  const isWeb = Platform.OS === 'web';

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background } }}>
        <QueryClientProvider client={queryClient}>
          {isWeb && (
            <Head>
              <html lang={i18n.language} />
            </Head>
          )}
          <StatusBar style="auto" />
          {/* Safari lays its keyboard over the page, and only the window's height tells of it. */}
          <SafeAreaView
            edges={['left', 'right']}
            style={{ flex: 1, maxHeight: isWeb ? height : undefined, backgroundColor: background }}
          >
            {children}
          </SafeAreaView>
          <CurrentDialog />
        </QueryClientProvider>
      </ThemeProvider>
    </SchemeContext>
  );
}
