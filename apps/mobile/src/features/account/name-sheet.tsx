import { profilePatchSchema, TEXT_LIMITS } from '@earthworks/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Sheet } from '@/components/ui';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAction } from '@/features/actions/use-action';
import { updateProfile, useMember } from '@/store/session';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { displayName } = useMember().user;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profilePatchSchema),
    defaultValues: { displayName },
  });
  const { isDirty } = useFormState({ control });
  // An untouched name is not sent, so that an admin's correction of it stays.
  const submit = (): void =>
    isDirty ? action.run(handleSubmit((patch) => updateProfile(patch).then(onClose))) : onClose();

  return (
    <Sheet title={t('profile.nameTitle')} onClose={onClose}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        rule={t('rules.text', { max: TEXT_LIMITS.displayName })}
        autoComplete="name"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={action.error} />
      <Button label={t('common.save')} busy={action.isRunning} onPress={submit} />
    </Sheet>
  );
}
