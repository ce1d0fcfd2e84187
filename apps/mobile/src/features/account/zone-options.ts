import zones from '@vvo/tzdb/raw-time-zones.json';
import type { Option } from '@/components/ui';
import { dotted } from '@/i18n/format';

/** Every time zone and the chosen one, each with its country, so that a search finds it by that too. */
export function zoneOptions(chosen: string, language: string): Option<string>[] {
  // eslint-disable-next-line no-restricted-properties -- Where it is missing, the English name stands alone.
  const countries = 'DisplayNames' in Intl ? new Intl.DisplayNames([language], { type: 'region' }) : null;
  const details = new Map(
    zones.map(({ name, countryCode, countryName }) => [
      name,
      dotted(...new Set([countryCode && countries?.of(countryCode), countryName])),
    ]),
  );
  return [...new Set([chosen, 'UTC', ...[...details.keys()].sort()])].map((name) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    detail: details.get(name),
  }));
}
