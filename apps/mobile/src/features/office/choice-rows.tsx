import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Section, type Option } from '@/components/ui';

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A few choices that each need a line of explanation. */
export function ChoiceRows<T extends string>({ label, options, value, onChange }: Props<T>): ReactElement {
  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Row
            key={option.value}
            title={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Section>
  );
}
