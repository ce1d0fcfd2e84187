import { randomUUID } from 'node:crypto';
import type { ServerProcess } from '@earthworks/api/testing';
import {
  accountSchema,
  addMinutes,
  floorToMinute,
  instantsAt,
  payloadSchemas,
  toInstant,
  userReplySchema,
  type CompanyPatch,
  type Entity,
  type Load,
  type Material,
  type Payloads,
  type Role,
  type Shift,
  type Site,
  type User,
  type Vehicle,
} from '@earthworks/shared';
import { ApiClient, signInByApi } from './api-client';
import { PHONE } from './browser';

export const ZONE = PHONE.timezoneId;

/** The instant of a company day and clock time, such as ('2026-03-16', '07:00'). */
export const companyTime = (day: string, time: string): string => instantsAt({ day, time }, ZONE)[0];

export const newEmail = (role: string): string => `${role}-${randomUUID().slice(0, 8)}@example.com`;

export type Member = User & { api: ApiClient };
type Person = Partial<Pick<User, 'email' | 'displayName'>>;

async function create<E extends Entity>(
  api: ApiClient,
  entity: E,
  drafts: Partial<Payloads[E]>[],
): Promise<Payloads[E][]> {
  const updatedAt = toInstant(Date.now());
  const records = drafts.map(
    (draft) => payloadSchemas[entity].parse({ id: randomUUID(), updatedAt, ...draft }) as Payloads[E],
  );
  await api.write(entity, records);
  return records;
}

const createOne = async <E extends Entity>(
  api: ApiClient,
  entity: E,
  draft: Partial<Payloads[E]>,
): Promise<Payloads[E]> => (await create(api, entity, [draft]))[0]!;

/** A company on a real server, filled through the same routes that the app uses. */
export class SeededCompany {
  private readonly headcount: Record<Role, number> = { worker: 0, foreman: 0, admin: 1 };

  private constructor(
    private readonly server: ServerProcess,
    readonly admin: Member,
    readonly site: Site,
    readonly vehicle: Vehicle,
    readonly material: Material,
  ) {}

  /** Starts with an admin, the site North Road Culvert, the truck ABC-123 and Crushed rock 0–32 in tonnes. */
  static async create(
    server: ServerProcess,
    { email = newEmail('admin'), displayName = 'Admin 1' }: Person = {},
  ): Promise<SeededCompany> {
    const api = new ApiClient(server.url, (await signInByApi(server, email)).token);
    await api.send('POST', '/companies', { name: 'Example Earthworks', timeZone: ZONE, defaultUnit: 't' });
    const { user } = await api.read(accountSchema, 'PATCH', '/me', { displayName });
    return new SeededCompany(
      server,
      { ...user, api },
      await createOne(api, 'site', { name: 'North Road Culvert' }),
      await createOne(api, 'vehicle', { registration: 'ABC-123', type: 'truck' }),
      await createOne(api, 'material', { name: 'Crushed rock 0–32', defaultUnit: 't' }),
    );
  }

  async configure(settings: CompanyPatch): Promise<void> {
    await this.admin.api.send('PATCH', '/company', settings);
  }

  /** Someone who has yet to sign in. Unless named: Driver 1, Driver 2, Foreman 1 and so on. */
  async invite(role: Role, person: Person = {}): Promise<User> {
    const title = { worker: 'Driver', foreman: 'Foreman', admin: 'Admin' }[role];
    const invitation = {
      role,
      email: newEmail(role),
      displayName: `${title} ${++this.headcount[role]}`,
      ...person,
    };
    return (await this.admin.api.read(userReplySchema, 'POST', '/team', invitation)).user;
  }

  async addMember(role: Role, person?: Person): Promise<Member> {
    const { user, token } = await signInByApi(this.server, (await this.invite(role, person)).email);
    return { ...user, api: new ApiClient(this.server.url, token) };
  }

  addSite(site: Partial<Site> & Pick<Site, 'name'>): Promise<Site> {
    return createOne(this.admin.api, 'site', site);
  }

  addVehicle(vehicle: Partial<Vehicle> & Pick<Vehicle, 'registration'>): Promise<Vehicle> {
    return createOne(this.admin.api, 'vehicle', { type: 'truck', ...vehicle });
  }

  addMaterial(material: Partial<Material> & Pick<Material, 'name'>): Promise<Material> {
    return createOne(this.admin.api, 'material', { defaultUnit: 't', ...material });
  }

  /** Open from this minute at the first site, unless told otherwise. An `endAt` makes it closed. */
  addShift(member: Member, shift: Partial<Shift> = {}): Promise<Shift> {
    return createOne(member.api, 'shift', {
      userId: member.id,
      siteId: this.site.id,
      vehicleId: this.vehicle.id,
      startAt: floorToMinute(Date.now()),
      state: shift.endAt ? 'closed' : 'open',
      ...shift,
    });
  }

  /** One load for each entry: 18.5 t of the first material in, a minute apart from the shift's start, unless told otherwise. */
  addLoads(member: Member, shift: Shift, loads: Partial<Load>[]): Promise<Load[]> {
    const usual = {
      shiftId: shift.id,
      userId: shift.userId,
      siteId: shift.siteId,
      vehicleId: shift.vehicleId ?? this.vehicle.id,
      materialId: this.material.id,
      quantity: 18.5,
      unit: 't',
      direction: 'in',
    } as const;
    return create(
      member.api,
      'load',
      loads.map((load, index) => ({ ...usual, at: addMinutes(shift.startAt, index), ...load })),
    );
  }
}
