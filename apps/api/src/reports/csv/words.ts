import type { Language } from '@earthworks/shared';

const en = {
  date: 'Date',
  week: 'Week',
  time: 'Time',
  site: 'Site',
  customer: 'Customer',
  person: 'Person',
  vehicle: 'Vehicle',
  material: 'Material',
  quantity: 'Quantity',
  unit: 'Unit',
  direction: 'Direction',
  otherSite: 'Other site',
  note: 'Note',
  loadId: 'Load id',
  personId: 'Person id',
  loads: 'Loads',
  hours: 'Hours',
  minutes: 'Minutes',
  in: 'in',
  out: 'out',
  t: 't',
  m3: 'm³',
  pcs: 'pcs',
};

export type Words = typeof en;

// Model-translated.
const fi: Words = {
  date: 'Päivä',
  week: 'Viikko',
  time: 'Aika',
  site: 'Työmaa',
  customer: 'Asiakas',
  person: 'Henkilö',
  vehicle: 'Ajoneuvo',
  material: 'Materiaali',
  quantity: 'Määrä',
  unit: 'Yksikkö',
  direction: 'Suunta',
  otherSite: 'Toinen kohde',
  note: 'Lisätieto',
  loadId: 'Kuorman tunnus',
  personId: 'Henkilön tunnus',
  loads: 'Kuormia',
  hours: 'Tunnit',
  minutes: 'Minuutit',
  in: 'sisään',
  out: 'ulos',
  t: 't',
  m3: 'm³',
  pcs: 'kpl',
};

export const WORDS: Record<Language, Words> = { en, fi };
