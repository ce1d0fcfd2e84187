import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { CODE_MINUTES, MINUTE_MS } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { DATABASE, type Database } from '../db/database';
import { authVerifications as codes } from '../db/schema';
import { ApiError } from '../http/api-error';
import { Mailer } from '../mail/mailer';
import { forgetLapsedHits, refund, spend } from './rate-limiter';
import { SIGNING_SECRET } from './signing-secret';

/**
 * better-auth keeps one code for an address, so anyone could void someone else's by asking for another or
 * by guessing. Here each code stands by itself, and only the rate limits bound the guessing.
 */
@Injectable()
export class SignInCodes {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(SIGNING_SECRET) private readonly secret: string,
    @Inject(Mailer) private readonly mailer: Mailer,
  ) {}

  async send(email: string, ip: string): Promise<void> {
    const { db } = this;
    const now = new Date();
    await forgetLapsedHits(db);
    await db.delete(codes).where(lte(codes.expiresAt, now));
    await spend(db, { mailsPerClient: ip });
    const spent = await spend(db, { codesPerAddressAndClient: `${email} ${ip}`, codesPerAddress: email });

    const id = randomUUID();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = new Date(now.getTime() + CODE_MINUTES * MINUTE_MS);
    await db
      .insert(codes)
      .values({ id, identifier: email, value: this.hashOf(code), expiresAt, createdAt: now, updatedAt: now });
    if (await this.mailer.sendCode(email, code)) return;

    await db.delete(codes).where(eq(codes.id, id));
    await refund(db, spent);
    throw new ApiError(503, { code: 'mail_failed', message: 'The server could not send the code by mail.' });
  }

  /** Uses the code up, or refuses it. */
  async redeem(email: string, code: string, ip: string): Promise<void> {
    const { db } = this;
    await spend(db, { triesPerClient: ip });
    const spent = await spend(db, {
      wrongTriesPerAddressAndClient: `${email} ${ip}`,
      wrongTriesPerAddress: email,
    });
    const used = await db
      .delete(codes)
      .where(
        and(eq(codes.identifier, email), eq(codes.value, this.hashOf(code)), gt(codes.expiresAt, new Date())),
      )
      .returning({ id: codes.id });
    if (used.length > 0) return refund(db, spent);
    throw new ApiError(401, {
      code: 'invalid_code',
      field: 'code',
      message: 'The code is wrong or has expired. Check it, or ask for a new one.',
    });
  }

  // Keyed, since a plain hash of six digits hides nothing.
  private hashOf(code: string): string {
    return createHmac('sha256', this.secret).update(`code ${code}`).digest('hex');
  }
}
