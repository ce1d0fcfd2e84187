import type { Load, Shift, Worked } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Section } from '@/components/ui';
import { MaterialTotals } from '@/features/today/material-totals';
import { useWording } from '@/features/wording/use-wording';
import { dotted } from '@/i18n/format';

interface Props {
  stretch: readonly Shift[];
  counted?: ReadonlyMap<string, Worked>;
  /** Newest first. */
  loads: readonly Load[];
}

/** What is being signed off: each site with its hours, and the load totals. */
export function StretchSummary({ stretch, counted, loads }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  return (
    <>
      <Section label={t('shift.sites')}>
        {stretch.map((shift) => {
          const worked = counted?.get(shift.id);
          return (
            <Row
              key={shift.id}
              testID="stretch-site"
              title={wording.name('site', shift.siteId)}
              detail={dotted(
                wording.span(shift),
                shift.vehicleId && wording.name('vehicle', shift.vehicleId),
              )}
              value={worked && wording.hours(worked.hours)}
            />
          );
        })}
      </Section>
      {loads.length > 0 && (
        <Section padded label={t('common.loads', { count: loads.length })}>
          <MaterialTotals loads={loads} />
        </Section>
      )}
    </>
  );
}
