import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewLoadScreen } from '@/features/loads/new-load-screen';
import { WithOpenShift } from '@/features/shifts/with-open-shift';

export default function NewLoadRoute(): ReactElement {
  const { t } = useTranslation();
  return <WithOpenShift title={t('load.new')} page={NewLoadScreen} />;
}
