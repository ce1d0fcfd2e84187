import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { LOG, messageOf, type Log } from '../log';
import { SETTINGS, type Settings } from '../settings';
import { codeMessage, invitationMessage, type InvitationFacts, type Message } from './messages';
import { withRequiredTls } from './smtp-url';

/** Shorter than the app's own timeout, so that the user hears what went wrong. */
export const MAIL_LIMIT_MS = 15_000;
// These close a silent connection, but bound only one step each.
const SMTP_TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 12_000 };

/** Each method answers whether the mail server took the message. */
@Injectable()
export class Mailer {
  private readonly transport: Transporter | null;

  constructor(
    @Inject(SETTINGS) { SMTP_URL, MAIL_FROM }: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {
    this.transport = SMTP_URL
      ? createTransport({ url: withRequiredTls(SMTP_URL), ...SMTP_TIMEOUTS }, { from: MAIL_FROM })
      : null;
  }

  sendCode(email: string, code: string): Promise<boolean> {
    if (!this.transport) this.log.info(`Sign-in code for ${email}: ${code}`);
    return this.send(email, codeMessage(code));
  }

  sendInvitation(email: string, facts: InvitationFacts): Promise<boolean> {
    return this.send(email, invitationMessage(facts));
  }

  private async send(address: string, message: Message): Promise<boolean> {
    if (!this.transport) return true;
    let timer: NodeJS.Timeout | undefined;
    const timeUp = new Promise((_, reject) => {
      timer = setTimeout(() => reject(new Error(`Not sent in ${MAIL_LIMIT_MS / 1000} s.`)), MAIL_LIMIT_MS);
    });
    try {
      await Promise.race([this.transport.sendMail({ to: { name: '', address }, ...message }), timeUp]);
      return true;
    } catch (error) {
      this.log.error(`Mail to ${address} failed: ${messageOf(error)}`);
      return false;
    } finally {
      clearTimeout(timer);
    }
  }
}
