import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Column, Text } from '@/components/ui';
import { radii, space } from '@/theme';
import icon from '../../../assets/icon.png';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.welcome}>
      <Image source={icon} alt="" aria-hidden style={styles.icon} />
      <Text variant="hero" maxFontSizeMultiplier={1.2}>
        {t('common.appName')}
      </Text>
      <Text tone="secondary">{t('signIn.tagline')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingVertical: space.lg },
  icon: { width: 72, height: 72, borderRadius: radii.xl },
});
