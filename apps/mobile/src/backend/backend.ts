import type {
  ChangesPage,
  ChangesQuery,
  Company,
  CompanyPatch,
  EntryEntity,
  IntegrationKey,
  Invitation,
  IssuedKey,
  LoadsPage,
  LoadsQuery,
  LocationPoint,
  MemberPatch,
  NewCompany,
  PointsReply,
  Profile,
  ProfilePatch,
  Records,
  Registers,
  ShiftRoute,
  ShiftsPage,
  ShiftsQuery,
  SignIn,
  Summary,
  SummaryQuery,
  User,
  Version,
  Write,
  WriteResult,
} from '@earthworks/shared';
import type { ApiError } from './errors';

export interface BackendOptions {
  serverUrl: string;
  getToken: () => string | null;
  /** The company that the calls are meant for. They are refused once the user works for another. */
  companyId?: string;
  /** Hears of each ApiError before the caller does. */
  onApiError?: (error: ApiError) => void;
}

export type InvitationInput = Omit<Invitation, 'displayName'> & Partial<Invitation>;

/** What a crew's day needs. Every method fails with NetworkError or ApiError. */
export interface CoreBackend {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<SignIn>;
  signOut: () => Promise<void>;
  getAccount: () => Promise<Profile>;
  updateProfile: (patch: ProfilePatch) => Promise<Profile>;
  createCompany: (input: NewCompany) => Promise<Profile>;
  acceptInvitation: (id: string) => Promise<Profile>;
  declineInvitation: (id: string) => Promise<void>;
  leaveCompany: () => Promise<Profile>;
  updateCompany: (patch: CompanyPatch) => Promise<Company>;
  invite: (input: InvitationInput) => Promise<User>;
  updateMember: (id: string, patch: MemberPatch) => Promise<User>;
  getRegisters: () => Promise<Registers>;
  /** One result for each write, in the same order, but none where the app is too old to read it. */
  sync: (writes: readonly Write[]) => Promise<WriteResult[]>;
  getChanges: (query: ChangesQuery) => Promise<ChangesPage>;
  sendPoints: (points: readonly LocationPoint[]) => Promise<PointsReply>;
  getPointTimes: (shiftId: string) => Promise<string[]>;
  searchLoads: (query: LoadsQuery) => Promise<LoadsPage>;
  searchShifts: (query: ShiftsQuery) => Promise<ShiftsPage>;
  getLoad: (id: string) => Promise<Records['load']>;
  getShift: (id: string) => Promise<Records['shift']>;
}

/** With the office's reports and administration, which the stand-in leaves out. */
export interface Backend extends CoreBackend {
  /** Newest first. */
  getVersions: <E extends EntryEntity>(entity: E, id: string) => Promise<Version<E>[]>;
  getSummary: (query: SummaryQuery) => Promise<Summary>;
  /** With its byte order mark. */
  loadsCsv: (query: LoadsQuery) => Promise<string>;
  /** With its byte order mark. */
  shiftsCsv: (query: ShiftsQuery) => Promise<string>;
  /** With its byte order mark. */
  summaryCsv: (query: SummaryQuery) => Promise<string>;
  getRoute: (shiftId: string) => Promise<ShiftRoute>;
  getTeam: () => Promise<User[]>;
  inviteAgain: (id: string) => Promise<User>;
  signOutMember: (id: string) => Promise<void>;
  withdrawInvitation: (id: string) => Promise<void>;
  getKeys: () => Promise<IntegrationKey[]>;
  createKey: (label: string) => Promise<IssuedKey>;
  revokeKey: (id: string) => Promise<void>;
}
