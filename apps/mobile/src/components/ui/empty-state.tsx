import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { radii, space, themedStyles, usePalette } from '@/theme';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} />
      </View>
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="secondary" style={styles.centred}>
          {message}
        </Text>
      )}
      {action}
    </Column>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().accent}
      aria-label={t('common.loading')}
      style={useStyles().empty}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  empty: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  disc: { padding: space.lg, borderRadius: radii.pill, backgroundColor: palette.muted },
  centred: { textAlign: 'center' },
}));
