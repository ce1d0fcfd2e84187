import { en } from './en';
import { fi } from './fi';

export const texts: Record<'en' | 'fi', typeof en> = { en, fi };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
