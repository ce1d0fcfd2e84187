import { isDeleted, type Save } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorBanner, Fill, Inline, Section, Text } from '@/components/ui';
import { refusalText } from '@/features/actions/error-text';
import { useAction } from '@/features/actions/use-action';
import { useSettleOverlap } from '@/features/shifts/use-settle-overlap';
import { discardWrite, findRecord, saveAll, type PendingWrite } from '@/store/records';
import { PendingBadge } from './pending-badge';
import { openRecord, RecordSummary } from './record-summary';
import { VersionTable } from './version-table';

export function RefusedCard({ write }: { write: PendingWrite }): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const settleOverlap = useSettleOverlap();
  const { entity, payload, refusal, confirmed, isNew } = write;
  // Nothing in the form can mend these: only a change of role or of the edit window can.
  const isBeyondUser =
    isDeleted(payload) || refusal?.code === 'forbidden' || refusal?.code === 'edit_window_closed';

  async function fix(): Promise<void> {
    if (isBeyondUser) await saveAll([{ entity, shown: payload, changes: {} } as Save]);
    else if (entity === 'shift' && refusal?.code === 'shift_already_open') await settleOverlap(payload);
    else openRecord(entity, payload.id);
  }

  async function discard(): Promise<void> {
    const message = !isNew
      ? t('sync.discardEdit')
      : entity === 'shift'
        ? t('shift.loadsAreKept')
        : t('sync.discardNew');
    const agreed = await confirm({
      title: t('sync.discardTitle'),
      message,
      confirmLabel: t('sync.discardConfirm'),
      destructive: true,
    });
    if (agreed) await discardWrite(payload.id);
  }

  return (
    <Section padded>
      <Inline>
        <PendingBadge recordId={payload.id} />
      </Inline>
      <RecordSummary entity={entity} record={payload} />
      {confirmed && (
        <VersionTable entity={entity} mine={findRecord(entity, payload.id) ?? payload} stored={confirmed} />
      )}
      {refusal && <Text tone="danger">{refusalText(t, refusal)}</Text>}
      <ErrorBanner error={action.error} />
      <Inline>
        <Fill>
          <Button kind="danger" size="small" label={t('sync.discard')} onPress={() => action.run(discard)} />
        </Fill>
        <Fill>
          <Button
            size="small"
            label={t(isBeyondUser ? 'common.retry' : 'sync.fix')}
            onPress={() => action.run(fix)}
          />
        </Fill>
      </Inline>
    </Section>
  );
}
