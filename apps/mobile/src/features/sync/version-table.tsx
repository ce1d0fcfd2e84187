import type { Entity, Values } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Fill, Inline, SectionLabel, Text } from '@/components/ui';
import { useDifferences } from '@/features/wording/use-differences';

interface Props {
  entity: Entity;
  mine: Values;
  stored: Values;
}

function Cell({ field, value }: { field: string; value: string }): ReactElement {
  return (
    <Fill>
      <Text variant="caption" tone="secondary">
        {field}
      </Text>
      <Text variant="strong">{value}</Text>
    </Fill>
  );
}

/** The user's values beside the server's, where they differ. */
export function VersionTable({ entity, mine, stored }: Props): ReactElement | null {
  const { t } = useTranslation();
  const differences = useDifferences()(entity, mine, stored);
  if (differences.length === 0) return null;
  return (
    <Column gap="sm">
      <Inline>
        <Fill>
          <SectionLabel>{t('sync.yours')}</SectionLabel>
        </Fill>
        <Fill>
          <SectionLabel>{t('sync.kept')}</SectionLabel>
        </Fill>
      </Inline>
      {differences.map(({ field, before, after }) => (
        <Inline key={field} style={{ alignItems: 'flex-start' }}>
          <Cell field={field} value={before} />
          <Cell field={field} value={after} />
        </Inline>
      ))}
    </Column>
  );
}
