import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorBanner, List, Row, Screen, SectionLabel } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { dismissNotice, useRecords, type PendingWrite } from '@/store/records';
import { NoticeCard } from './notice-card';
import { RefusedCard } from './refused-card';
import { QueueStatus } from './queue-status';
import { useRecordText } from './use-record-text';

const newestFirst = (a: PendingWrite, b: PendingWrite): number =>
  a.payload.updatedAt < b.payload.updatedAt ? 1 : -1;

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const textOf = useRecordText();
  const pending = useRecords((state) => state.pending);
  const notices = useRecords((state) => state.notices);
  const writes = [...pending.values()].sort(newestFirst);
  const waiting = writes.filter((write) => !write.refusal);

  return (
    <Screen title={t('sync.queueTitle')} width="list" scroll={false}>
      <List
        data={waiting}
        keyExtractor={(write) => write.payload.id}
        renderItem={({ item }) => <Row testID="waiting-row" {...textOf(item.entity, item.payload)} />}
        header={
          <>
            {writes.map((write) => write.refusal && <RefusedCard key={write.payload.id} write={write} />)}
            {notices.map((notice) => (
              <NoticeCard key={notice.id} notice={notice} />
            ))}
            {notices.length > 1 && (
              <Button
                kind="secondary"
                size="small"
                label={t('sync.dismissAll', { total: notices.length })}
                onPress={() => action.run(() => Promise.all(notices.map(({ id }) => dismissNotice(id))))}
              />
            )}
            <ErrorBanner error={action.error} />
            <QueueStatus />
            {waiting.length > 0 && <SectionLabel>{t('sync.waitingList')}</SectionLabel>}
          </>
        }
        footer={
          writes.length + notices.length === 0 && (
            <EmptyState icon="checkmark-done" title={t('sync.emptyTitle')} message={t('sync.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}
