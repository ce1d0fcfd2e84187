import type { Draft, Payloads, RegisterEntity, Save } from '@earthworks/shared';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Screen, signal, useLeaveGuard } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { REGISTER_KEYS, registerName } from '@/features/pickers/register-options';
import { editRecord, newId, saveAll, useRecords } from '@/store/records';
import { ArchiveButton } from './archive-button';
import { findDuplicate, IDENTITY } from './duplicates';

type Item = Payloads[RegisterEntity];
type Details<E extends RegisterEntity> = Omit<Draft<E>, 'id' | 'status'>;

/** For `useForm`: a version that arrives meanwhile fills only the fields that the user has left alone. */
export const KEEP_TYPING = { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true } as const;

export const openItemForm = (entity: RegisterEntity, id?: string): void =>
  router.push({ pathname: '/office/register/[entity]', params: { entity, id } });

interface Props<E extends RegisterEntity, Values extends FieldValues> {
  entity: E;
  /** Absent while adding. */
  item: Payloads[E] | undefined;
  form: UseFormReturn<Values, unknown, Details<E>>;
  /** Finishes what is half entered. */
  beforeSave?: () => void;
  children: ReactNode;
}

interface SaveOptions {
  status?: Item['status'];
  mayGoOn?: () => Promise<boolean>;
  then?: (name: string) => void;
}

/** What the site, vehicle and material forms share: refusing duplicates, saving, archiving and restoring. */
export function RegisterForm<E extends RegisterEntity, Values extends FieldValues>({
  entity,
  item,
  form,
  beforeSave,
  children,
}: Props<E, Values>): ReactElement {
  const { t } = useTranslation();
  const kind: RegisterEntity = entity;
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);
  const { run, isRunning, error } = useAction();
  // Chosen ahead, so that a second press while the page closes cannot add a second item.
  const [id, setId] = useState(() => item?.id ?? newId());
  const [opened] = useState(item);
  const [added, setAdded] = useState<string | null>(null);
  const register: ReadonlyMap<string, Item> = useRecords((state) => state[REGISTER_KEYS[kind]]);
  const typed: FieldValues = useWatch({ control: form.control });
  const duplicate = findDuplicate(kind, register, id, typed);
  const isArchived = item?.status === 'archived';

  const save = ({ status, mayGoOn, then = leave }: SaveOptions = {}): void => {
    beforeSave?.();
    run(
      form.handleSubmit(async (details) => {
        if (duplicate)
          return signal('failed', t('registers.duplicate', { name: registerName(entity, duplicate) }));
        if (mayGoOn && !(await mayGoOn())) return;
        const draft = { ...details, id, status: status ?? item?.status ?? 'active' } as Draft<E>;
        // Untouched fields follow `item`, so only what the user changed differs from it and is sent.
        await saveAll([(item ? { entity, shown: item, opened, changes: draft } : { entity, draft }) as Save]);
        signal('saved');
        then(String(typed[IDENTITY[kind][0]]).trim());
      }),
    );
  };

  function startAnother(name: string): void {
    setAdded(name);
    setId(newId());
    form.reset(undefined, {
      keepDirtyValues: false,
      keepErrors: false,
      keepIsSubmitted: false,
      keepFieldsRef: true,
    });
    form.setFocus(IDENTITY[kind][0] as Path<Values>);
  }

  function takeUp(other: Item): void {
    if (other.status === 'active') return openItemForm(kind, other.id);
    run(async () => {
      await editRecord(kind, other, { status: 'active' });
      signal('saved');
      if (!item) leave();
    });
  }

  return (
    <Screen
      title={t(item ? `registers.${kind}.edit` : `registers.${kind}.add`)}
      footer={
        <>
          <ErrorBanner error={error} />
          {isSubmitted && duplicate && (
            <Banner
              tone="danger"
              text={t(duplicate.status === 'active' ? 'registers.duplicate' : 'registers.duplicateArchived', {
                name: registerName(entity, duplicate),
              })}
              action={
                <Button
                  kind="plain"
                  size="small"
                  label={t(duplicate.status === 'active' ? 'registers.openIt' : 'registers.restoreIt')}
                  onPress={() => takeUp(duplicate)}
                />
              }
            />
          )}
          <Button label={t('common.save')} busy={isRunning} onPress={() => save()} />
        </>
      }
    >
      {isArchived && <Banner icon="archive" text={t('common.archived')} />}
      {added !== null && <Banner tone="accent" text={t('registers.added', { name: added })} />}
      {children}
      {item ? (
        <ArchiveButton
          entity={kind}
          id={id}
          isArchived={isArchived}
          disabled={isRunning}
          onPress={(mayGoOn) => save({ status: isArchived ? 'active' : 'archived', mayGoOn })}
        />
      ) : (
        <Button
          kind="secondary"
          icon="add"
          label={t('registers.saveAndAdd')}
          disabled={isRunning}
          onPress={() => save({ then: startAnother })}
        />
      )}
    </Screen>
  );
}
