import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './dialog';
import { useOpenForm } from './open-forms';
import { goBack } from './screen';
import { useBrowserExits } from './use-browser-exits';

/**
 * Asks before a form with changes is left, or lets `ownQuestion` ask and then leave.
 * Returns the way out that does not ask, for after a save.
 */
export function useLeaveGuard(hasChanges: boolean, ownQuestion?: (leave: () => void) => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFinished = useRef(false);
  useOpenForm(hasChanges);

  function finish(leave: () => void): void {
    isFinished.current = true;
    leave();
  }

  function askToLeave(leave: () => void): void {
    if (isFinished.current) return leave();
    if (ownQuestion) return ownQuestion(() => finish(leave));
    void confirm({
      title: t('common.leaveTitle'),
      confirmLabel: t('common.leave'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    }).then((agreed) => agreed && finish(leave));
  }

  usePreventRemove(hasChanges, ({ data }) => askToLeave(() => navigation.dispatch(data.action)));
  useBrowserExits(
    () => hasChanges && !isFinished.current,
    () => askToLeave(goBack),
  );
  return () => finish(goBack);
}
