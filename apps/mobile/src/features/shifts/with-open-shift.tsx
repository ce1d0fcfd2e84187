import type { Shift } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorBanner, goBack, Screen } from '@/components/ui';
import { useAction, type Action } from '@/features/actions/use-action';
import { useOpenShift } from './open-shift';

export interface OpenShiftProps {
  shift: Shift;
  /** The page's saves run through this. */
  action: Action;
}

interface Props {
  title: string;
  page: (props: OpenShiftProps) => ReactElement;
  /** Stands in while none is open, for a page that has work to finish on it. It stays once given. */
  unfinished?: Shift;
}

/** Shows a page only while a shift is open, so that it cannot overwrite one that was closed elsewhere. */
export function WithOpenShift({ title, page: Page, unfinished }: Props): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const [standIn, setStandIn] = useState(unfinished);
  if (unfinished && unfinished !== standIn) setStandIn(unfinished);
  const open = useOpenShift() ?? standIn;
  // A page that is itself ending the shift keeps it until that is done.
  const [shift, setShift] = useState(open);
  if (shift !== open && !action.isRunning) setShift(open);

  if (shift) return <Page key={shift.id} shift={shift} action={action} />;
  return (
    <Screen title={title}>
      <ErrorBanner error={action.error} />
      <EmptyState
        icon="time-outline"
        title={t('today.notCheckedIn')}
        action={<Button kind="secondary" size="small" label={t('common.back')} onPress={goBack} />}
      />
    </Screen>
  );
}
