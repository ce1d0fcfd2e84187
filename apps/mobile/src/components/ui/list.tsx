import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column } from './layout';

type Props<T> = Pick<
  FlashListProps<T>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached' | 'extraData'
> & {
  header?: ReactNode;
  footer?: ReactNode;
};

// Otherwise a row added at the top stays scrolled out of view.
const FOLLOW_TOP = { disabled: true };

/** A long list of `Row`s, with padded content above and below it. */
export function List<T>({ header, footer, ...props }: Props<T>): ReactElement {
  return (
    <FlashList
      {...props}
      // public/index.html finds lists by this.
      testID="list"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_TOP}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  footer: { padding: space.lg },
});
