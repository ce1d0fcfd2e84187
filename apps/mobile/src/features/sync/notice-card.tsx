import { isDeleted, type Editor } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Fill, Inline, Section, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useMayEdit } from '@/features/entries/use-edit-rights';
import { dismissNotice, newId, saveAll, type Notice } from '@/store/records';
import { useMember } from '@/store/session';
import { RecordSummary } from './record-summary';
import { takeBack } from './take-back';
import { VersionTable } from './version-table';

function headingOf(
  { kind, theirs }: Notice,
  by: Editor | null | undefined,
  userId: string,
): Notice['kind'] | 'restored' | 'deleted' | 'byYou' | 'deletedByYou' {
  if (!by) return 'restored';
  if (by.userId === userId) return isDeleted(theirs) ? 'deletedByYou' : 'byYou';
  return isDeleted(theirs) ? 'deleted' : kind;
}

/** Tells the user what became of a record of theirs, and offers to put their version back. */
export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { user, company } = useMember();
  // Chosen once, so that a second press cannot add a second entry.
  const [idOfCopy] = useState(newId);
  const { id, entity, mine, theirs } = notice;
  const isGone = isDeleted(theirs);
  const by = isGone ? theirs.editedBy : notice.by;
  const isLocked = !useMayEdit(entity, theirs) && !isGone;
  const save = takeBack(notice, idOfCopy);

  async function putMineBack(): Promise<void> {
    if (save) await saveAll([save]);
    await dismissNotice(id);
  }

  return (
    <Section padded>
      <Text variant="strong" tone="warning">
        {t(`sync.notice.${headingOf(notice, by, user.id)}`, { name: by?.displayName })}
      </Text>
      <RecordSummary entity={entity} record={isGone ? mine : theirs} />
      {!isGone && <VersionTable entity={entity} mine={mine} stored={theirs} />}
      {save && isLocked && (
        <Text tone="secondary">{t('entry.locked', { count: company.editWindowDays })}</Text>
      )}
      <ErrorBanner error={action.error} />
      <Inline>
        {save && !isLocked && (
          <Fill>
            <Button
              kind="secondary"
              size="small"
              label={t(isGone ? 'sync.addAgain' : 'sync.useMine')}
              onPress={() => action.run(putMineBack)}
            />
          </Fill>
        )}
        <Fill>
          <Button
            kind="secondary"
            size="small"
            label={t('common.ok')}
            onPress={() => action.run(() => dismissNotice(id))}
          />
        </Fill>
      </Inline>
    </Section>
  );
}
