import { dayOf, isDeleted, type Editor } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorBanner, Fill, Inline, Section, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useMayEdit } from '@/features/entries/use-edit-rights';
import { useTimesheet } from '@/features/shifts/timesheet';
import { usePlanner } from '@/features/shifts/use-planner';
import { dismissNotice, newId, saveAll, type Notice } from '@/store/records';
import { useMember } from '@/store/session';
import { RecordSummary } from './record-summary';
import { takeBack, takeBackShift } from './take-back';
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

interface WayBack {
  /** Resolves to whether the user's version was stored. */
  save: () => Promise<boolean>;
  /** Why it cannot be. */
  obstacle?: string | null;
  isLoading?: boolean;
}

function Card({ notice, wayBack }: { notice: Notice; wayBack: WayBack | null }): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { user, company } = useMember();
  const { id, entity, mine, theirs } = notice;
  const isGone = isDeleted(theirs);
  const by = isGone ? theirs.editedBy : notice.by;
  const isLocked = !useMayEdit(entity, theirs) && !isGone;
  const obstacle = isLocked ? t('entry.locked', { count: company.editWindowDays }) : wayBack?.obstacle;

  return (
    <Section padded>
      <Column testID="notice" gap="md">
        <Text variant="strong" tone="warning">
          {t(`sync.notice.${headingOf(notice, by, user.id)}`, { name: by?.displayName })}
        </Text>
        <RecordSummary entity={entity} record={isGone ? mine : theirs} opens={!isGone} />
        {!isGone && <VersionTable entity={entity} mine={mine} stored={theirs} />}
        {wayBack && obstacle && !action.isRunning && (
          <Text tone="secondary">{t('sync.noWayBack', { reason: obstacle })}</Text>
        )}
        <ErrorBanner error={action.error} />
        <Inline>
          {wayBack && !obstacle && (
            <Fill>
              <Button
                kind="secondary"
                size="small"
                label={t(isGone ? 'sync.addAgain' : 'sync.useMine')}
                disabled={wayBack.isLoading}
                onPress={() => action.run(async () => (await wayBack.save()) && dismissNotice(id))}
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
      </Column>
    </Section>
  );
}

function ShiftCard({
  notice,
  idOfCopy,
}: {
  notice: Notice & { entity: 'shift' };
  idOfCopy: string;
}): ReactElement {
  const { timeZone } = useMember().company;
  const { mine, theirs } = notice;
  const days = [mine, theirs].map(({ startAt }) => dayOf(startAt, timeZone));
  const { sheet, isLoading } = useTimesheet(theirs.userId, days, theirs.deleted ? undefined : theirs);
  const planner = usePlanner(sheet);
  const change = takeBackShift(notice, idOfCopy, timeZone);
  const wayBack = change && {
    save: () => planner.save(change),
    obstacle: planner.plan(change).error,
    isLoading,
  };
  return <Card notice={notice} wayBack={wayBack} />;
}

/** Tells the user what became of a record of theirs, and offers to put their version back. */
export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  // Chosen once, so that a second press cannot add a second entry.
  const [idOfCopy] = useState(newId);
  if (notice.entity === 'shift') return <ShiftCard notice={notice} idOfCopy={idOfCopy} />;
  const save = takeBack(notice, idOfCopy);
  return <Card notice={notice} wayBack={save && { save: () => saveAll([save]).then(() => true) }} />;
}
