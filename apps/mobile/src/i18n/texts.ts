import { account as accountEn } from './en/account';
import { cab as cabEn } from './en/cab';
import { general as generalEn } from './en/general';
import { office as officeEn } from './en/office';
import { account as accountFi } from './fi/account';
import { cab as cabFi } from './fi/cab';
import { general as generalFi } from './fi/general';
import { office as officeFi } from './fi/office';

const en = { ...generalEn, ...accountEn, ...cabEn, ...officeEn };
const fi: typeof en = { ...generalFi, ...accountFi, ...cabFi, ...officeFi };

export const texts = { en, fi };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
