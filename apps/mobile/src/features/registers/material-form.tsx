import { materialSchema, TEXT_LIMITS, type Material } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/form-text-field';
import { UnitField } from '@/features/pickers/unit-field';
import { useMember } from '@/store/session';
import { KEEP_TYPING, RegisterForm } from './register-form';

const materialFormSchema = materialSchema.pick({ name: true, defaultUnit: true });

export function MaterialForm({ material }: { material?: Material }): ReactElement {
  const { t } = useTranslation();
  const { company } = useMember();
  const form = useForm({
    resolver: zodResolver(materialFormSchema),
    values: { name: material?.name ?? '', defaultUnit: material?.defaultUnit ?? company.defaultUnit },
    resetOptions: KEEP_TYPING,
  });
  const { control } = form;
  const { field: unit } = useController({ control, name: 'defaultUnit' });
  return (
    <RegisterForm entity="material" item={material} form={form}>
      <FormTextField
        control={control}
        name="name"
        label={t('registers.name')}
        rule={t('rules.text', { max: TEXT_LIMITS.materialName })}
        autoFocus={!material}
      />
      <UnitField label={t('registers.defaultUnit')} value={unit.value} onChange={unit.onChange} />
    </RegisterForm>
  );
}
