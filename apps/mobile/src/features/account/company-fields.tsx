import { TEXT_LIMITS, type NewCompany } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { UnitField } from '@/features/pickers/unit-field';
import { zoneOptions } from './zone-options';

/** Name, time zone and default unit, inside a `FormProvider` whose form has those fields. */
export function CompanyFields(): ReactElement {
  const { t, i18n } = useTranslation();
  const { control } = useFormContext<NewCompany>();
  const zone = useController({ control, name: 'timeZone' });
  const unit = useController({ control, name: 'defaultUnit' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('company.name')}
        rule={t('rules.text', { max: TEXT_LIMITS.companyName })}
        autoComplete="organization"
      />
      <SelectField
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        error={zone.fieldState.invalid ? t('company.timeZoneUnknown') : null}
        options={zoneOptions(zone.field.value, i18n.language)}
        value={zone.field.value}
        onChange={zone.field.onChange}
      />
      <UnitField label={t('company.defaultUnit')} value={unit.field.value} onChange={unit.field.onChange} />
    </>
  );
}
