import {
  changesPageSchema,
  companyReplySchema,
  issuedKeySchema,
  keyListSchema,
  loadReplySchema,
  loadsPageSchema,
  pointsReplySchema,
  profileSchema,
  registersSchema,
  pointTimesSchema,
  routeSchema,
  shiftReplySchema,
  shiftsPageSchema,
  signInSchema,
  summarySchema,
  teamSchema,
  userReplySchema,
  versionsSchemas,
  writeResultSchemas,
  type EntryEntity,
  type Version,
  type Write,
  type WriteResult,
} from '@earthworks/shared';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Backend, BackendOptions } from './backend';
import { createHttpClient, invalidReply, TIMEOUT_MS } from './http-client';

// Lets a full batch through at about 20 kbit/s, without making a single write wait that long to fail.
const TIMEOUT_PER_RECORD_MS = 200;

const get = (url: string, params?: object): AxiosRequestConfig => ({ url, params });
const post = (url: string, data: object = {}): AxiosRequestConfig => ({ method: 'POST', url, data });
const patch = (url: string, data: object): AxiosRequestConfig => ({ method: 'PATCH', url, data });
const remove = (url: string): AxiosRequestConfig => ({ method: 'DELETE', url });
const carrying = (records: number, request: AxiosRequestConfig): AxiosRequestConfig => ({
  ...request,
  timeout: TIMEOUT_MS + records * TIMEOUT_PER_RECORD_MS,
});
const item = (collection: string, id: string): string => `${collection}/${encodeURIComponent(id)}`;

const answersSchema = z.object({ results: z.array(z.looseObject({ id: z.string() })) });

/** Each answer is read by itself, so that one from a later release does not hide the others. */
function readResults(writes: readonly Write[], answers: readonly { id: string }[]): WriteResult[] {
  return writes.flatMap((write, index) => {
    if (answers[index]?.id !== write.id) throw invalidReply();
    const { data: result } = writeResultSchemas[write.entity].safeParse(answers[index]);
    if (result && result.outcome !== 'refused' && result.record.id !== write.payload.id) throw invalidReply();
    return result ?? [];
  });
}

export function createHttpBackend(options: BackendOptions): Backend {
  const { json, noContent, csv } = createHttpClient(options);
  return {
    requestCode: (email) => noContent(post('/auth/code', { email })),
    verifyCode: (email, code) => json(signInSchema, post('/auth/verify', { email, code })),
    signOut: () => noContent(post('/auth/sign-out')),
    getAccount: () => json(profileSchema, get('/me')),
    updateProfile: (change) => json(profileSchema, patch('/me', change)),
    createCompany: (input) => json(profileSchema, post('/companies', input)),
    acceptInvitation: (id) => json(profileSchema, post(`${item('/invitations', id)}/accept`)),
    declineInvitation: (id) => noContent(remove(item('/invitations', id))),
    leaveCompany: () => json(profileSchema, post('/me/leave')),
    updateCompany: async (change) => (await json(companyReplySchema, patch('/company', change))).company,

    getRegisters: () => json(registersSchema, get('/registers')),
    async sync(writes) {
      const { results } = await json(answersSchema, carrying(writes.length, post('/sync', { writes })));
      return readResults(writes, results);
    },
    getChanges: (query) =>
      json(changesPageSchema, carrying(Number(query.limit ?? 0), get('/changes', query))),
    sendPoints: (points) => json(pointsReplySchema, carrying(points.length, post('/points', { points }))),

    searchLoads: (query) => json(loadsPageSchema, get('/loads', query)),
    searchShifts: (query) => json(shiftsPageSchema, get('/shifts', query)),
    getLoad: async (id) => (await json(loadReplySchema, get(item('/loads', id)))).load,
    getShift: async (id) => (await json(shiftReplySchema, get(item('/shifts', id)))).shift,
    async getVersions<E extends EntryEntity>(entity: E, id: string) {
      const schema: z.ZodType<{ versions: unknown[] }> = versionsSchemas[entity];
      return (await json(schema, get(`${item(`/${entity}s`, id)}/versions`))).versions as Version<E>[];
    },
    getSummary: (query) => json(summarySchema, get('/summary', query)),
    loadsCsv: (query) => csv('/loads', query),
    shiftsCsv: (query) => csv('/shifts', query),
    summaryCsv: (query) => csv('/summary', query),
    getPointTimes: async (shiftId) =>
      (await json(pointTimesSchema, get(`${item('/shifts', shiftId)}/point-times`))).times,
    getRoute: (shiftId) => json(routeSchema, get(`${item('/shifts', shiftId)}/points`)),

    getTeam: async () => (await json(teamSchema, get('/team'))).users,
    invite: async (input) => (await json(userReplySchema, post('/team', input))).user,
    updateMember: async (id, change) => (await json(userReplySchema, patch(item('/team', id), change))).user,
    inviteAgain: async (id) => (await json(userReplySchema, post(`${item('/team', id)}/invite`))).user,
    signOutMember: (id) => noContent(post(`${item('/team', id)}/sign-out`)),
    withdrawInvitation: (id) => noContent(remove(item('/team', id))),
    getKeys: async () => (await json(keyListSchema, get('/integration-keys'))).keys,
    createKey: (label) => json(issuedKeySchema, post('/integration-keys', { label })),
    revokeKey: (id) => noContent(remove(item('/integration-keys', id))),
  };
}
