import { matchesSearch } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii, space, themedStyles } from '@/theme';
import type { Option } from './choices';
import { EmptyState } from './empty-state';
import { Field, useInputStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Fill } from './layout';
import { List } from './list';
import { Row } from './row';
import { Sheet } from './sheet';
import { Text } from './text';
import { SearchField } from './text-field';
import { Touchable } from './touchable';

const SEARCH_FROM_OPTIONS = 8;

interface ChoiceProps<T> {
  label: string;
  /** Include one with the value null to let the choice be cleared. */
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function OptionSheet<T>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<T> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isLong = options.length >= SEARCH_FROM_OPTIONS;
  const found = options.filter((option) => matchesSearch(query, option.label, option.detail));
  const nothing = found.length === 0 && <EmptyState icon="search" title={t('common.nothingFound')} />;

  const row = (option: Option<T>): ReactElement => (
    <Row
      key={isLong ? undefined : String(option.value)}
      title={option.label}
      detail={option.detail}
      selected={option.value === value}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  return (
    <Sheet title={label} onClose={onClose} scroll={!isLong} padded={false}>
      {isLong ? (
        <List
          data={found}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => row(item)}
          header={<SearchField value={query} onChangeText={setQuery} />}
          footer={nothing}
        />
      ) : (
        nothing || found.map(row)
      )}
    </Sheet>
  );
}

export function SelectField<T>({
  error,
  hint,
  disabled,
  ...choice
}: ChoiceProps<T> & FieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const [isOpen, setOpen] = useState(false);
  const shown = choice.options.find((option) => option.value === choice.value)?.label ?? t('common.choose');
  return (
    <Field label={choice.label} error={error} hint={hint}>
      <Touchable
        aria-label={`${choice.label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Fill>
          <Text tone={choice.value === null ? 'secondary' : 'text'}>{shown}</Text>
        </Fill>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </Field>
  );
}

/** Shows its label until something other than null is chosen, and then the choice. `keepsLabel` shows both. */
export function FilterPill<T>({
  keepsLabel,
  ...choice
}: ChoiceProps<T> & { keepsLabel?: boolean }): ReactElement {
  const styles = usePillStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen =
    choice.value === null ? undefined : choice.options.find(({ value }) => value === choice.value);
  const inFull = chosen && `${choice.label}: ${chosen.label}`;
  return (
    <>
      <Touchable
        aria-label={inFull}
        onPress={() => setOpen(true)}
        style={[styles.pill, chosen && styles.chosen]}
      >
        <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'accent' : 'text'}>
          {(keepsLabel ? inFull : chosen?.label) ?? choice.label}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

const usePillStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.xl + space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: palette.cell,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
