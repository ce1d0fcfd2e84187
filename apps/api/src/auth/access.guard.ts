import { hasRole, type Account, type Role } from '@earthworks/shared';
import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { ApiError, forbidden } from '../http/api-error';
import { requestOf, routeSpecOf } from '../http/route';
import { KeysService } from '../integration/keys.service';
import { AccountsService } from './accounts.service';
import { bearerOf, callers, type KeyHolder } from './caller';
import { SESSIONS, type Identity, type Sessions } from './sessions';

const unauthorized = (message: string): ApiError => new ApiError(401, { code: 'unauthorized', message });

/** Guards every route. One that declares no access is closed. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    @Inject(SESSIONS) private readonly sessions: Sessions,
    @Inject(AccountsService) private readonly accounts: AccountsService,
    @Inject(KeysService) private readonly keys: KeysService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = routeSpecOf(context.getHandler())?.access;
    if (access === undefined) return false;
    if (access === 'anyone') return true;
    const request = requestOf(context);
    const token = bearerOf(request);
    if (access === 'token') return Boolean(await this.identify(token));
    callers.set(request, await (access === 'key' ? this.admitKey(token) : this.admitUser(token, access)));
    return true;
  }

  private async admitKey(key: string): Promise<KeyHolder> {
    const holder = await this.keys.holderOf(key);
    if (!holder) throw unauthorized('The integration key is missing, unknown or revoked.');
    return holder;
  }

  private async identify(token: string): Promise<Identity> {
    const identity = await this.sessions.find(token);
    if (!identity) throw unauthorized('The token is missing, unknown or expired. Sign in again.');
    return identity;
  }

  private async admitUser(token: string, access: Role | 'user'): Promise<Account> {
    const account = await this.accounts.admit(await this.identify(token));
    if (access === 'user' || hasRole(account.user.role, access)) return account;
    if (account.company) throw forbidden(`This needs the ${access} role.`);
    throw new ApiError(403, { code: 'no_company', message: 'Create a company, or ask for an invitation.' });
  }
}
