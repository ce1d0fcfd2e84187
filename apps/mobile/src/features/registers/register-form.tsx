import type { Draft, Payloads, RegisterEntity } from '@earthworks/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, ErrorBanner, Screen, signal, Text, useLeaveGuard } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { addRecord, newId } from '@/store/records';

type Status = Payloads[RegisterEntity]['status'];
type Details<E extends RegisterEntity> = Omit<Draft<E>, 'id' | 'status'>;

interface Props<E extends RegisterEntity, Values extends FieldValues> {
  entity: E;
  /** Absent while adding. */
  item: Payloads[E] | undefined;
  form: UseFormReturn<Values, unknown, Details<E>>;
  children: ReactNode;
}

/** What the site, vehicle and material forms share: saving to the queue, archiving and restoring. */
export function RegisterForm<E extends RegisterEntity, Values extends FieldValues>({
  entity,
  item,
  form,
  children,
}: Props<E, Values>): ReactElement {
  const { t } = useTranslation();
  const kind: RegisterEntity = entity;
  const { isDirty } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);
  const { run, isRunning, error } = useAction();
  // Chosen once, so that a second press while the page closes cannot add a second item.
  const [id] = useState(() => item?.id ?? newId());
  const status = item?.status ?? 'active';

  const saveAs = (next: Status): void =>
    run(
      form.handleSubmit(async (details) => {
        await addRecord(entity, { ...details, id, status: next } as Draft<E>);
        signal('saved');
        leave();
      }),
    );

  return (
    <Screen
      title={t(item ? `registers.${kind}.edit` : `registers.${kind}.add`)}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.save')} busy={isRunning} onPress={() => saveAs(status)} />
        </>
      }
    >
      {status === 'archived' && <Banner icon="archive" text={t('common.archived')} />}
      {children}
      {item && (
        <Column gap="sm">
          <Button
            kind="secondary"
            icon={status === 'active' ? 'archive-outline' : 'arrow-undo-outline'}
            label={status === 'active' ? t('registers.archive') : t('registers.restore')}
            disabled={isRunning}
            onPress={() => saveAs(status === 'active' ? 'archived' : 'active')}
          />
          <Text variant="caption" tone="secondary">
            {t('registers.archiveHint')}
          </Text>
        </Column>
      )}
    </Screen>
  );
}
