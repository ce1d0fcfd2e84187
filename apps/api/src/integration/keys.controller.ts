import {
  issuedKeySchema,
  keyListSchema,
  newKeySchema,
  type IntegrationKey,
  type IssuedKey,
} from '@earthworks/shared';
import { Controller, Inject } from '@nestjs/common';
import { Caller, type Member } from '../auth/caller';
import { Input, PathId, Route } from '../http/route';
import { KeysService } from './keys.service';

@Controller()
export class KeysController {
  constructor(@Inject(KeysService) private readonly keys: KeysService) {}

  @Route('GET /integration-keys', { summary: 'The integration keys', access: 'admin', reply: keyListSchema })
  async listKeys(@Caller() { company }: Member): Promise<{ keys: IntegrationKey[] }> {
    return { keys: await this.keys.list(company.id) };
  }

  @Route('POST /integration-keys', {
    summary: 'Create an integration key, which is shown only this once',
    access: 'admin',
    input: newKeySchema,
    reply: issuedKeySchema,
  })
  createKey(@Caller() { company }: Member, @Input() { label }: { label: string }): Promise<IssuedKey> {
    return this.keys.issue(company.id, label);
  }

  @Route('DELETE /integration-keys/:id', { summary: 'Revoke an integration key', access: 'admin' })
  revokeKey(@Caller() { company }: Member, @PathId() id: string): Promise<void> {
    return this.keys.revoke(company.id, id);
  }
}
