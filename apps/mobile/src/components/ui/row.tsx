import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, themedStyles, touchSize } from '@/theme';
import { Icon, type IconName } from './icon';
import { Fill, Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** A short text before the title, such as a time. */
  lead?: string;
  /** A figure at the end. */
  value?: string;
  /** Shown under the title, such as `Badge`s. */
  marks?: ReactNode;
  /** Makes the row one of a set of choices. */
  selected?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function Row({
  title,
  detail,
  icon,
  lead,
  value,
  marks,
  selected,
  onPress,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const isChoice = selected !== undefined;
  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} tone="accent" />
        </View>
      )}
      {lead !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.lead}>
          {lead}
        </Text>
      )}
      <Fill>
        <Inline top spread>
          <Text variant="strong">{title}</Text>
          {value !== undefined && (
            <Text variant="amount" style={styles.value}>
              {value}
            </Text>
          )}
        </Inline>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
        {marks ? (
          <Inline wrap gap="xs" style={styles.marks}>
            {marks}
          </Inline>
        ) : null}
      </Fill>
      {isChoice ? (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={selected ? 'accent' : 'secondary'}
        />
      ) : (
        onPress && <Icon name="chevron-forward" size={16} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchSize.glove,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
  },
  selected: { backgroundColor: palette.accentTint },
  iconTile: { padding: space.sm, borderRadius: radii.md, backgroundColor: palette.muted },
  lead: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  marks: { paddingTop: space.xs },
  value: { flexShrink: 0, maxWidth: '60%', textAlign: 'right' },
}));
