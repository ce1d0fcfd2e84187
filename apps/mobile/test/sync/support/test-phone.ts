import type { SignIn } from '@earthworks/shared';
import axios, { type AxiosAdapter } from 'axios';
import { createHttpBackend } from '@/backend/http-backend';
import { runSyncPass } from '@/features/sync/sync-pass';
import { openReplica, type Replica } from '@/store/replica';
import { discardWriteOf, dismissNoticeOf, storeSaves } from '@/store/saves';
import { nextId } from './drafts';
import { MemoryDisk, type DiskHandle } from './memory-disk';
import type { TestServer } from './servers';

/** Stands between the axios client and the server. `forward` delivers the request. */
export type Interceptor = (config, forward: () => ReturnType<AxiosAdapter>) => ReturnType<AxiosAdapter>;

const passThrough: Interceptor = (_, forward) => forward();

/** The app's real queue and axios client, on a disk in memory and a network that the test controls. */
export class TestPhone {
  replica: Replica;
  storage: DiskHandle;
  clockSkewMs = 0;
  intercept = passThrough;
  /** Every request made, as `{url, data}`. */
  requests: { url: string; data?: string }[] = [];
  private backend;

  private constructor(
    readonly server: TestServer,
    readonly session: SignIn,
    readonly disk: MemoryDisk,
  ) {
    const usual = axios.defaults.adapter;
    axios.defaults.adapter = (config) => {
      this.requests.push({ url: config.url, data: config.data });
      return this.intercept(config, () => server.adapter(config));
    };
    this.backend = createHttpBackend({ serverUrl: server.url, getToken: () => session.token });
    axios.defaults.adapter = usual;
  }

  static async open(server: TestServer, session: SignIn, disk = new MemoryDisk()) {
    const phone = new TestPhone(server, session, disk);
    await phone.restart();
    return phone;
  }

  get userId() {
    return this.session.user.id;
  }

  get state() {
    return this.replica.records.getState();
  }

  now = () => this.server.now() + this.clockSkewMs;

  async restart() {
    this.replica?.close();
    this.storage = this.disk.open();
    const owner = { serverUrl: this.server.url, companyId: this.session.company?.id, userId: this.userId };
    this.replica = await openReplica({ storage: this.storage, now: this.now, newId: nextId }, owner);
  }

  /** Adds the record, or saves the fields in which it differs from `shown` or else the device's version. */
  async save(entity, record, shown = this.replica.find(entity, record.id)) {
    const save = shown ? { entity, shown, changes: record } : { entity, draft: record };
    return (await this.saveAll([save]))[0];
  }

  /** Edits the device's version, as a form that shows it would. */
  edit(entity, id: string, changes: object) {
    return this.save(entity, { id, ...changes });
  }

  saveAll = (saves) => storeSaves(this.replica, saves);
  discard = (recordId: string) => discardWriteOf(this.replica, recordId);
  dismissNotice = (recordId: string) => dismissNoticeOf(this.replica, recordId);

  async sync(intercept = passThrough) {
    const { replica, backend } = this;
    this.intercept = intercept;
    await runSyncPass({ replica, backend, refreshRole: async () => (await backend.getAccount()).user.role });
  }

  /** The writes of each call to /sync so far. */
  batches() {
    return this.requests.filter(({ url }) => url === '/sync').map(({ data }) => JSON.parse(data).writes);
  }
}

/** Applies `intercept` to the first request for `url`, and lets the rest through. */
export function once(url: string, intercept: Interceptor): Interceptor {
  let isUsed = false;
  return (config, forward) => {
    if (isUsed || config.url !== url) return forward();
    isUsed = true;
    return intercept(config, forward);
  };
}
