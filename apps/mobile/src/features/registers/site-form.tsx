import { TEXT_LIMITS, type Site } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui';
import { RegisterForm } from './register-form';
import { siteFormSchema } from './site-form-schema';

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
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  return (
    <RegisterForm entity="site" item={site} form={form}>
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
      <FormTextField
        {...DEGREES_INPUT}
        control={control}
        name="lat"
        label={t('registers.latitude')}
        rule={t('registers.degreesRule', { max: 90 })}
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
