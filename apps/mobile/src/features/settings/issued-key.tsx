import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, confirm, ErrorBanner, Section, Text, useLeaveGuard } from '@/components/ui';

/** The one time that a key can be read. */
export function IssuedKeyCard({ secret, onDone }: { secret: string; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isCopied, setCopied] = useState<boolean | null>(null);

  async function leaveIfCopied(leave: () => void): Promise<void> {
    const question = {
      title: t('integration.uncopiedTitle'),
      message: t('integration.uncopiedMessage'),
      confirmLabel: t('common.leave'),
      destructive: true,
    };
    if (isCopied || (await confirm(question))) leave();
  }
  useLeaveGuard(!isCopied, (leave) => void leaveIfCopied(leave));

  return (
    <Section label={t('integration.issued')} padded>
      <Banner tone="warning" text={t('integration.shownOnce')} />
      <Text variant="strong" selectable testID="issued-key">
        {secret}
      </Text>
      <ErrorBanner error={isCopied === false ? t('integration.copyFailed') : null} />
      <Button
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? t('integration.copied') : t('integration.copy')}
        onPress={() => void setStringAsync(secret).then(setCopied, () => setCopied(false))}
      />
      <Button kind="secondary" label={t('common.done')} onPress={() => void leaveIfCopied(onDone)} />
    </Section>
  );
}
