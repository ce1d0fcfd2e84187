import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, themedStyles } from '@/theme';
import { Column } from './layout';
import { Text } from './text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="overline" tone="secondary" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

interface Props {
  label?: string;
  /** For content other than `Row`s, which bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

/** A borderless card under a small label. */
export function Section({ label, padded, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <View style={styles.card}>
        <View style={padded ? styles.padded : styles.rows}>{children}</View>
      </View>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.surface, borderRadius: radii.lg, overflow: 'hidden' },
  padded: { gap: space.md, padding: space.lg },
  // Hides the divider above the first row.
  rows: { marginTop: -StyleSheet.hairlineWidth },
}));
