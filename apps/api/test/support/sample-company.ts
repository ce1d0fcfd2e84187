import { addMinutes } from '@earthworks/shared';
import { clientOf, createCompany, edited, newRecord, uniqueEmail, write } from './client';

type Server = Parameters<typeof createCompany>[0];

/** A company with a little of everything that the server stores, in March 2026. */
export async function createSampleCompany(server: Server) {
  const company = await createCompany(server);
  const { admin, shift, load } = company;
  await admin.patch('/company', { trackingPolicy: 'required', editWindowDays: 14 });
  const worker = await company.hire('worker', 'Driver 1');
  await admin.post('/team', { email: uniqueEmail('invited'), role: 'foreman' });
  await admin.remove(`/integration-keys/${(await company.issueKey()).id}`);

  const tip = newRecord({ name: 'Jätemäki "A" \\ 🚜', lat: 60.1234567, lon: 24.5, status: 'archived' });
  const monday = shift(worker, {
    startAt: '2026-03-16T05:00:00Z',
    endAt: '2026-03-16T13:40:00Z',
    breakMinutes: 30,
    tracking: true,
  });
  const tuesday = shift(worker, { startAt: '2026-03-17T05:00:00Z' });
  const loads = [
    load(monday),
    load(monday),
    load(monday),
    load(tuesday, { unit: 'm3', quantity: 0.125, otherSiteId: tip.id, note: 'two\nlines' }),
  ];
  const writes = [
    write('shift', monday),
    write('shift', tuesday),
    ...loads.map((each) => write('load', each)),
  ];
  await admin.save([write('site', tip)]);
  await worker.save(writes);
  await admin.save([
    write('load', edited(loads[0]!, { quantity: 20 })),
    write('load', edited(loads[1]!, { deleted: true })),
  ]);
  const points = [0, 1].map((step) =>
    newRecord({
      shiftId: monday.id,
      lat: 60 + step / 100,
      lon: 25,
      accuracyM: 4.5,
      at: addMinutes(monday.startAt, step),
    }),
  );
  await worker.post('/points', { points });

  return { ...company, worker, writes, key: (await company.issueKey()).key, trackedShiftId: monday.id };
}

/** What the API says of the sample company, by path. Cursors are left out, since a restore changes them. */
export async function readSampleCompany(
  server: Server,
  { token, key, trackedShiftId }: Record<string, string>,
) {
  const summary = '/summary?from=2026-03-01&to=2026-03-31';
  const adminPaths = [
    '/me',
    '/team',
    '/registers',
    '/integration-keys',
    '/loads?groupBy=site',
    '/shifts',
    summary,
    `${summary}&mode=contract`,
    `/shifts/${trackedShiftId}/points`,
  ];
  const keyPaths = ['loads', 'shifts', 'registers'].map((feed) => `/integration/${feed}`);
  const replies: Record<string, object> = {};
  for (const path of [...adminPaths, ...keyPaths]) {
    const { cursor, ...reply } = await clientOf(server, keyPaths.includes(path) ? key : token).get(path);
    replies[path] = reply;
  }
  return replies;
}
