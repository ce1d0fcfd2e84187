import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';

/** For an address that names no record. */
export function MissingScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="help-outline" title={t('refusals.not_found')} />
    </Screen>
  );
}
