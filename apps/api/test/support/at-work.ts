import { createCompany, write } from './client';

/** A company with a worker who has checked in and logged one load. */
export async function atWork(server: Parameters<typeof createCompany>[0]) {
  const company = await createCompany(server);
  const worker = await company.hire('worker', 'Driver 1');
  const open = company.shift(worker);
  const first = company.load(open);
  await worker.save([write('shift', open), write('load', first)]);
  return { ...company, worker, open, first };
}

/** Each result's error code, or else its outcome. */
export const outcomes = (results: { outcome: string; error?: { code: string } }[]) =>
  results.map(({ outcome, error }) => error?.code ?? outcome);
