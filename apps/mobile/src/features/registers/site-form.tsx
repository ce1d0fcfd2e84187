import { TEXT_LIMITS, type Site } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { KEEP_TYPING, RegisterForm } from './register-form';
import { siteFormSchema, splitPosition } from './site-form-schema';

// A decimal pad has no minus sign.
const DEGREES_INPUT = { keyboardType: 'numbers-and-punctuation', autoCorrect: false } as const;

export function SiteForm({ site }: { site?: Site }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(siteFormSchema),
    values: {
      name: site?.name ?? '',
      customerName: site?.customerName ?? '',
      address: site?.address ?? '',
      lat: String(site?.lat ?? ''),
      lon: String(site?.lon ?? ''),
    },
    resetOptions: KEEP_TYPING,
  });
  const { control } = form;
  const {
    field: { ref: latitudeRef, ...latitude },
    fieldState,
  } = useController({ control, name: 'lat' });

  function takePosition(typed: string): void {
    const position = splitPosition(typed);
    if (!position) return;
    latitude.onChange(position.lat);
    form.setValue('lon', position.lon, { shouldDirty: true, shouldValidate: true });
  }

  function changeLatitude(typed: string): void {
    latitude.onChange(typed);
    // A position that is typed key by key is split when the field is left, once it is whole.
    if (!typed.startsWith(latitude.value) || typed.length > latitude.value.length + 1) takePosition(typed);
  }

  return (
    <RegisterForm entity="site" item={site} form={form} beforeSave={() => takePosition(latitude.value)}>
      <FormTextField
        control={control}
        name="name"
        label={t('registers.name')}
        rule={t('rules.text', { max: TEXT_LIMITS.siteName })}
        autoFocus={!site}
      />
      <FormTextField
        control={control}
        name="customerName"
        label={t('registers.customer')}
        rule={t('rules.optionalText', { max: TEXT_LIMITS.customerName })}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('registers.address')}
        rule={t('rules.optionalText', { max: TEXT_LIMITS.address })}
      />
      <TextField
        {...DEGREES_INPUT}
        ref={latitudeRef}
        label={t('registers.latitude')}
        hint={t('registers.positionHint')}
        error={fieldState.invalid ? t('registers.degreesRule', { max: 90 }) : null}
        value={latitude.value}
        onChangeText={changeLatitude}
        onBlur={() => takePosition(latitude.value)}
      />
      <FormTextField
        {...DEGREES_INPUT}
        control={control}
        name="lon"
        label={t('registers.longitude')}
        rule={t('registers.degreesRule', { max: 180 })}
      />
    </RegisterForm>
  );
}
