import { nameKey, nameOrder, NO_VEHICLE, TEXT_LIMITS, type RegisterEntity } from '@earthworks/shared';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPill, Input, type Option } from '@/components/ui';
import { isActive, REGISTER_KEYS, toOption } from '@/features/pickers/register-options';
import { standingOf } from '@/features/team/standing';
import { useTeam } from '@/features/team/use-team';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import type { Address } from './use-address';
import { useLabels } from './use-labels';

const TYPING_PAUSE_MS = 300;

interface Choice<T> {
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

export const choiceOf = <Values, Name extends keyof Values>(
  { values, set }: Address<Values>,
  name: Name,
): Choice<NonNullable<Values[Name]>> => ({
  value: values[name] ?? undefined,
  onChange: (value) => set({ [name]: value } as Partial<Values>),
});

interface PillProps<T> extends Choice<T> {
  label: string;
  options: Option<T>[];
  /** What choosing nothing is called, if not "All". */
  noneLabel?: string;
  keepsLabel?: boolean;
}

/** A choice that can be cleared. One from a link shows even if it is not among the options, since it still filters. */
export function ClearablePill<T>({
  options,
  noneLabel,
  value,
  onChange,
  ...pill
}: PillProps<T>): ReactElement {
  const { t } = useTranslation();
  const isListed = value === undefined || options.some((option) => option.value === value);
  return (
    <FilterPill<T | null>
      {...pill}
      options={[
        { value: null, label: noneLabel ?? t('reports.all') },
        ...options,
        ...(isListed ? [] : [{ value, label: t('common.unknown') }]),
      ]}
      value={value ?? null}
      onChange={(chosen) => onChange(chosen ?? undefined)}
    />
  );
}

function NamePill({
  options,
  last = [],
  ...pill
}: PillProps<string> & { last?: Option<string>[] }): ReactElement {
  const order = nameOrder(useFormat().language);
  return (
    <ClearablePill {...pill} options={[...options].sort((a, b) => order(a.label, b.label)).concat(last)} />
  );
}

interface RegisterPillProps extends Choice<string> {
  entity: RegisterEntity;
  /** For a second filter on one register. It stays in view, to tell the two apart. */
  label?: string;
  offersNoVehicle?: boolean;
}

export function RegisterPill({ entity, label, offersNoVehicle, ...choice }: RegisterPillProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const register = useRecords((state) => state[REGISTER_KEYS[entity]]);
  const options = [...register.values()].map((item) => {
    const option = toOption(entity, item);
    return {
      value: item.id,
      label: entity === 'site' ? labels.site(item.id) : option.label,
      detail: dotted(!isActive(item) && t('common.archived'), option.detail),
    };
  });
  const last = offersNoVehicle ? [{ value: NO_VEHICLE, label: t('reports.noVehicle') }] : [];
  return (
    <NamePill
      {...choice}
      label={label ?? t(`entities.${entity}`)}
      keepsLabel={label !== undefined}
      options={options}
      last={last}
    />
  );
}

/** The filters that every report has. */
export function CommonPills({
  address,
}: {
  address: Address<Record<'siteId' | 'customer' | 'userId', string | undefined>>;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const sites = useRecords((state) => state.sites);
  // The server takes all spellings of a name for one customer. The chosen spelling stands for them.
  const spellings = [...sites.values()]
    .flatMap(({ customerName }) => customerName ?? [])
    .sort()
    .reverse();
  const customers = new Map(
    [...spellings, address.values.customer ?? []].flat().map((name) => [nameKey(name), name]),
  );
  const people = (useTeam().data ?? []).map((user) => {
    const standing = standingOf(user);
    return {
      value: user.id,
      label: labels.person(user.id),
      detail: dotted(standing !== 'working' && t(`team.standings.${standing}`), user.email),
    };
  });
  return (
    <>
      <NamePill
        {...choiceOf(address, 'customer')}
        label={t('reports.customer')}
        options={[...customers.values()].map((name) => ({ value: name, label: name }))}
      />
      <RegisterPill {...choiceOf(address, 'siteId')} entity="site" />
      <NamePill {...choiceOf(address, 'userId')} label={t('reports.person')} options={people} />
    </>
  );
}

interface TextFilterProps extends Choice<string> {
  label: string;
  /** Whether the field holds text that has not been searched for yet. */
  onTyping: (isTyping: boolean) => void;
}

/** Searches once the typing pauses. */
export function TextFilter({ label, value = '', onChange, onTyping }: TextFilterProps): ReactElement {
  const [typed, setTyped] = useState(value);
  const search = useEffectEvent(() => {
    if (typed.trim() !== value) onChange(typed.trim() || undefined);
    onTyping(false);
  });
  useEffect(() => {
    const timer = setTimeout(() => search(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return (
    <Input
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={TEXT_LIMITS.note}
      value={typed}
      onChangeText={(text) => {
        if (text !== typed) onTyping(true);
        setTyped(text);
      }}
    />
  );
}
