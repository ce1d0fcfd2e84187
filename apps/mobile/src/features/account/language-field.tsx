import { LANGUAGES } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, Field, Segmented } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { chooseLanguage, useChosenLanguage } from '@/i18n';
import { texts } from '@/i18n/texts';

export function LanguageField(): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const language = useChosenLanguage((state) => state.language);
  const languages = [
    { value: null, label: t('profile.deviceLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: texts[value].profile.languageName })),
  ];

  return (
    <Field label={t('profile.language')}>
      <Segmented
        label={t('profile.language')}
        options={languages}
        value={language}
        onChange={(chosen) => action.run(() => chooseLanguage(chosen))}
      />
      <ErrorBanner error={action.error} />
    </Field>
  );
}
