import { ROLES, type Role } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRows } from '@/features/office/choice-rows';

export function RoleField(choice: { value: Role; onChange: (role: Role) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRows
      {...choice}
      label={t('team.role')}
      options={ROLES.map((value) => ({
        value,
        label: t(`roles.${value}`),
        detail: t(`team.rights.${value}`),
      }))}
    />
  );
}
