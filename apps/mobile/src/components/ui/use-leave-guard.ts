import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './dialog';
import { goBack } from './screen';

/** Asks before a form with changes is left. Returns the way out that does not ask, for after a save. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFinished = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isFinished.current) return leave();
    void confirm({
      title: t('common.leaveTitle'),
      confirmLabel: t('common.leave'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    }).then((agreed) => agreed && leave());
  });

  return () => {
    isFinished.current = true;
    goBack();
  };
}
