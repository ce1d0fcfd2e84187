import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidths, radii, space, themedStyles, useIsWide } from '@/theme';
import { IconButton } from './button';
import { DefaultActionScope } from './default-action';
import { isSecondTap } from './double-tap';
import { Fill, Inline } from './layout';
import { useOpenForm } from './open-forms';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** False when the child is a `List`. The sheet then takes its full height. */
  scroll?: boolean;
  /** False for `Row`s, which bring their own padding. */
  padded?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Shown while mounted: from the bottom on a phone, in the middle of a wide screen. */
export function Sheet({
  title,
  subtitle,
  onClose,
  scroll = true,
  padded = true,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  useOpenForm();
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centred]}>
        <View
          style={[styles.sheet, isWide && styles.floating, !scroll && styles.tall, { paddingBottom: bottom }]}
        >
          <Inline style={styles.header}>
            <Fill>
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
            </Fill>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Inline>
          <DefaultActionScope>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={padded && styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View style={styles.content}>{footer}</View>}
          </DefaultActionScope>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={({ nativeEvent }) => !isSecondTap(nativeEvent) && onClose()}
          style={styles.outside}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  outside: { ...StyleSheet.absoluteFill, zIndex: 0 },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: maxWidths.form,
    maxHeight: '94%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  floating: { borderRadius: radii.xl },
  tall: { height: '85%' },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
