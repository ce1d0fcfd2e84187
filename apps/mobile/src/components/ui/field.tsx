import type { ReactElement, ReactNode } from 'react';
import { radii, space, themedStyles, touchSize, typeScale } from '@/theme';
import { Icon } from './icon';
import { Column, Inline } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string | null;
  disabled?: boolean;
}

/** A label over a control, with its error and hint right under it. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Inline gap="xs" role="alert">
          <Icon name="alert-circle" size={16} tone="danger" />
          <Text tone="danger">{error}</Text>
        </Inline>
      ) : null}
      {hint ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The filled cell that every kind of input shares. */
export const useInputStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchSize.glove,
    minWidth: 0,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.cell,
  },
  // The border shows the focus, in place of the browser's own ring.
  focused: { borderColor: palette.accent, outlineStyle: 'solid', outlineWidth: 0 },
  typed: { fontFamily: typeScale.body.fontFamily, fontSize: typeScale.amount.fontSize, color: palette.text },
  figure: { fontFamily: typeScale.figure.fontFamily, fontSize: typeScale.figure.fontSize },
  invalid: { borderColor: palette.danger },
  disabled: { opacity: 0.45 },
}));
