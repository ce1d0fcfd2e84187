import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Fill, Inline } from '@/components/ui';
import type { Action } from '@/features/actions/use-action';

interface Props {
  action: Action;
  /** Why the form cannot be saved as it stands. */
  problem?: string | null;
  isLocked: boolean;
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

/** The footer of an entry's form. */
export function EntryActions({ action, problem, isLocked, save, remove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner error={action.error ?? problem} />
      <Inline>
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={isLocked}
          onPress={() => action.run(remove)}
        />
        <Fill>
          <Button
            label={t('common.save')}
            busy={action.isRunning}
            disabled={isLocked}
            onPress={() => action.run(save)}
          />
        </Fill>
      </Inline>
    </>
  );
}
