import { COMPANY_HEADER, hasRole, type Account, type Role } from '@earthworks/shared';
import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { DATABASE, type Database } from '../db/database';
import { ApiError, conflict, forbidden } from '../http/api-error';
import { requestOf, routeSpecOf } from '../http/route';
import { AccountsService, deactivated, type TokenHolder } from './accounts.service';
import { bearerOf, callers, identities, type KeyHolder } from './caller';
import { findKeyHolder } from './key-holder';
import { SESSIONS, type Identity, type Sessions } from './sessions';

/** A device asks for it once its queue is sent, so it marks the end of a sync. */
const DEVICE_FEED = '/changes';

const unauthorized = (message: string): ApiError => new ApiError(401, { code: 'unauthorized', message });
const badToken = (): ApiError => unauthorized('The token is missing, unknown or expired. Sign in again.');

function requireRole({ user, company }: Account, role: Role, { headers }: FastifyRequest): void {
  if (!company) {
    throw new ApiError(403, { code: 'no_company', message: 'Create a company, or ask for an invitation.' });
  }
  const meantFor = headers[COMPANY_HEADER];
  if (meantFor !== undefined && meantFor !== company.id) {
    throw conflict('company_changed', 'You now work for another company than this call names.');
  }
  if (!hasRole(user.role, role)) throw forbidden(`This needs the ${role} role.`);
}

/** Guards every route. One that declares no access is closed. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(SESSIONS) private readonly sessions: Sessions,
    @Inject(AccountsService) private readonly accounts: AccountsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { access, path } = routeSpecOf(context.getHandler()) ?? {};
    if (access === undefined) return false;
    const request = requestOf(context);
    if (access === 'key') callers.set(request, await this.admitKey(request));
    else if (access === 'token') await this.holderOf(request);
    if (access === 'anyone' || access === 'key' || access === 'token') return true;

    const account = await this.admitUser(request);
    if (access !== 'user') requireRole(account, access, request);
    if (path === DEVICE_FEED && account.company)
      await this.accounts.noteSync(account.user.id, account.company.id);
    callers.set(request, account);
    return true;
  }

  private async admitKey(request: FastifyRequest): Promise<KeyHolder> {
    const holder = await findKeyHolder(this.db, bearerOf(request));
    if (!holder) throw unauthorized('The integration key is missing, unknown or revoked.');
    return holder;
  }

  private async holderOf(request: FastifyRequest): Promise<TokenHolder & { identity: Identity }> {
    const identity = await this.sessions.identify(bearerOf(request));
    if (!identity) throw badToken();
    const holder = await this.accounts.read(identity);
    if (holder.token === 'closed') throw badToken();
    return { identity, ...holder };
  }

  private async admitUser(request: FastifyRequest): Promise<Account> {
    const { identity, account, isDeactivated, token } = await this.holderOf(request);
    if (token === 'ended') throw isDeactivated ? deactivated() : badToken();
    // A newer token lets a deactivated person choose among their invitations, for as long as they have any.
    if (isDeactivated) await this.accounts.profileOf(identity);
    identities.set(request, identity);
    return account;
  }
}
