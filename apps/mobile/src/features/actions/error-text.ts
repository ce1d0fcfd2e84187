import type { ErrorDetail } from '@earthworks/shared';
import type { TFunction } from 'i18next';
import { ApiError, AppTooOld, NetworkError, ServerFault } from '@/backend/errors';
import { texts } from '@/i18n/texts';
import { StorageError } from '@/storage/errors';

type KnownRefusal = keyof typeof texts.en.refusals;

const isKnown = (code: string): code is KnownRefusal => Object.hasOwn(texts.en.refusals, code);

export function refusalText(t: TFunction, { code, reason, field, message }: ErrorDetail): string {
  const known = [reason ?? code, code].find(isKnown);
  return known ? t(`refusals.${known}`, { field: field ?? message }) : t('errors.serverSaid', { message });
}

export function errorText(t: TFunction, error: unknown): string {
  if (error instanceof StorageError) return t('errors.storage');
  if (error instanceof AppTooOld) return t('errors.outdated');
  if (error instanceof ServerFault) return t(error.code === 'mail_failed' ? 'errors.mail' : 'errors.server');
  if (error instanceof NetworkError) return t('errors.offline');
  if (error instanceof ApiError) return refusalText(t, error.detail);
  return t('errors.unexpected');
}
