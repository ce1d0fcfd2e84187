import { TEXT_LIMITS, VEHICLE_TYPES, vehicleSchema, type Vehicle } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips, Field } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { KEEP_TYPING, RegisterForm } from './register-form';

const vehicleFormSchema = vehicleSchema.pick({ registration: true, label: true, type: true });

export function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(vehicleFormSchema),
    values: {
      registration: vehicle?.registration ?? '',
      label: vehicle?.label ?? '',
      type: vehicle?.type ?? 'truck',
    },
    resetOptions: KEEP_TYPING,
  });
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  return (
    <RegisterForm entity="vehicle" item={vehicle} form={form}>
      <FormTextField
        control={control}
        name="registration"
        label={t('registers.registration')}
        rule={t('rules.text', { max: TEXT_LIMITS.registration })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!vehicle}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('registers.label')}
        rule={t('rules.optionalText', { max: TEXT_LIMITS.vehicleLabel })}
      />
      <Field label={t('registers.type')}>
        <Chips
          label={t('registers.type')}
          options={VEHICLE_TYPES.map((value) => ({ value, label: t(`registers.types.${value}`) }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
    </RegisterForm>
  );
}
