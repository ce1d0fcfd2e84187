import { router } from 'expo-router';
import Head from 'expo-router/head';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidths, space, themedStyles, type PageWidth } from '@/theme';
import { IconButton } from './button';
import { DefaultActionScope } from './default-action';
import { Fill, Inline } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  /** A `tab` sits above the tab bar, a `page` has a way back, and a `gate` must be completed. */
  kind?: 'tab' | 'page' | 'gate';
  width?: PageWidth;
  /** Shown at the end of the header. */
  action?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a `List`, which scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** A page opened from its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  subtitle,
  kind = 'page',
  width = 'form',
  action,
  footer,
  scroll = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: maxWidths[width] }];
  const safeArea = { paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {Platform.OS === 'web' && (
        <Head>
          <title>{`${title} · ${t('common.appName')}`}</title>
        </Head>
      )}
      <View role="main" style={[styles.screen, safeArea]}>
        <Inline gap="xs" style={[column, styles.header, kind === 'page' && styles.headerWithBack]}>
          {kind === 'page' && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
          <Fill>
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            )}
          </Fill>
          {action && <View style={styles.action}>{action}</View>}
        </Inline>
        <DefaultActionScope>
          {scroll ? (
            <ScrollView
              style={styles.body}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[column, styles.body]}>{children}</View>
          )}
          {footer && <View style={[column, styles.footer]}>{footer}</View>}
        </DefaultActionScope>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { width: '100%', alignSelf: 'center' },
  header: { minHeight: 76, paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
  headerWithBack: { paddingLeft: space.xs },
  action: { maxWidth: '55%' },
  body: { flex: 1 },
  content: { gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  footer: {
    flexShrink: 1,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
}));
