import type { Entity, Payloads } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { Column, Text } from '@/components/ui';
import { useRecordText } from './use-record-text';

export function RecordSummary({
  entity,
  record,
}: {
  entity: Entity;
  record: Payloads[Entity];
}): ReactElement {
  const { title, detail } = useRecordText()(entity, record);
  return (
    <Column gap="xs">
      <Text variant="strong">{title}</Text>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
    </Column>
  );
}
