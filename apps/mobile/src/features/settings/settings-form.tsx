import { companySettingsSchema, MAX_EDIT_WINDOW_DAYS, TRACKING_POLICIES } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ErrorBanner, Row, Screen, Section, signal, useLeaveGuard } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { changedFields } from '@/features/account/changed-fields';
import { CompanyFields } from '@/features/account/company-fields';
import { useAction } from '@/features/actions/use-action';
import { ChoiceRows } from '@/features/office/choice-rows';
import { backend, setCompany, useMember } from '@/store/session';

const settingsFormSchema = companySettingsSchema.extend({
  editWindowDays: z.string().transform(Number).pipe(companySettingsSchema.shape.editWindowDays),
});

export function SettingsForm(): ReactElement {
  const { t } = useTranslation();
  const { name, timeZone, defaultUnit, trackingPolicy, editWindowDays } = useMember().company;
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    values: { name, timeZone, defaultUnit, trackingPolicy, editWindowDays: String(editWindowDays) },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  const { field: policy } = useController({ control, name: 'trackingPolicy' });
  const leave = useLeaveGuard(isDirty);
  const { run, isRunning, error } = useAction();

  const save = form.handleSubmit(async (settings) => {
    setCompany(await backend().updateCompany(changedFields(settings, dirtyFields)));
    signal('saved');
    leave();
  });

  return (
    <Screen
      title={t('office.settings')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.save')} busy={isRunning} onPress={() => run(save)} />
        </>
      }
    >
      <FormProvider {...form}>
        <CompanyFields />
      </FormProvider>
      <FormTextField
        control={control}
        name="editWindowDays"
        label={t('settings.editWindow')}
        hint={t('settings.editWindowHint')}
        rule={t('settings.editWindowRule', { max: MAX_EDIT_WINDOW_DAYS })}
        inputMode="numeric"
      />
      <ChoiceRows
        label={t('settings.tracking')}
        options={TRACKING_POLICIES.map((value) => ({
          value,
          label: t(`settings.policies.${value}`),
          detail: t(`settings.policyDetails.${value}`),
        }))}
        value={policy.value}
        onChange={policy.onChange}
      />
      <Section>
        <Row
          icon="key-outline"
          title={t('integration.title')}
          detail={t('integration.about')}
          onPress={() => router.push('/office/keys')}
        />
      </Section>
    </Screen>
  );
}
