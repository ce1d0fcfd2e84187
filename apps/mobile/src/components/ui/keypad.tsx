import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii, themedStyles, touchSize } from '@/theme';
import { Icon } from './icon';
import { Column, Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export const ERASE_KEY = 'erase';
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface Props {
  /** The key left of the zero, such as the decimal mark. */
  extraKey: string;
  /** Gets the text on the key, or `ERASE_KEY`. Keep it the same function, and a press redraws no key. */
  onKey: (key: string) => void;
}

const Key = memo(function Key({ name, onKey }: { name: string } & Pick<Props, 'onKey'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isErase = name === ERASE_KEY;
  return (
    <Touchable
      repeats
      aria-label={isErase ? t('keypad.erase') : name}
      onPress={() => onKey(name)}
      style={styles.key}
    >
      {isErase ? (
        <Icon name="backspace-outline" size={28} tone="text" />
      ) : (
        <Text variant="figure" maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
      )}
    </Touchable>
  );
});

/** Digits large enough for a glove, with no system keyboard. */
export const Keypad = memo(function Keypad({ extraKey, onKey }: Props): ReactElement {
  return (
    <Column gap="sm">
      {[...DIGIT_ROWS, [extraKey, '0', ERASE_KEY]].map((row, index) => (
        <Inline key={index}>
          {row.map((name) => (
            <Key key={name} name={name} onKey={onKey} />
          ))}
        </Inline>
      ))}
    </Column>
  );
});

const useStyles = themedStyles((palette) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchSize.glove,
    borderRadius: radii.md,
    backgroundColor: palette.cell,
  },
}));
