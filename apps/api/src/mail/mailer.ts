import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiError } from '../http/api-error';
import { LOG, messageOf, type Log } from '../log';
import { SETTINGS, type Settings } from '../settings';
import { codeMessage, invitationMessage, type InvitationFacts, type Message } from './messages';

// Shorter than the app's own timeout, so that the user hears what went wrong.
const SMTP_TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 12_000 };

@Injectable()
export class Mailer {
  private readonly transport: Transporter | null;

  constructor(
    @Inject(SETTINGS) { SMTP_URL, MAIL_FROM }: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {
    this.transport = SMTP_URL
      ? createTransport({ url: SMTP_URL, ...SMTP_TIMEOUTS }, { from: MAIL_FROM })
      : null;
  }

  async sendCode(email: string, code: string): Promise<void> {
    if (!this.transport) return this.log.info(`Sign-in code for ${email}: ${code}`);
    if (await this.send(email, codeMessage(code))) return;
    throw new ApiError(503, { code: 'mail_failed', message: 'The server could not send the code by mail.' });
  }

  /** The invitation stands whether or not its mail goes out, so nobody waits for it. */
  sendInvitation(email: string, facts: InvitationFacts): void {
    void this.send(email, invitationMessage(facts));
  }

  private async send(to: string, message: Message): Promise<boolean> {
    try {
      await this.transport?.sendMail({ to, ...message });
      return true;
    } catch (error) {
      this.log.error(`Mail to ${to} failed: ${messageOf(error)}`);
      return false;
    }
  }
}
