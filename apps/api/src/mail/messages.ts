import { CODE_MINUTES } from '../auth/limits';

// The server does not know a reader's language, so each message holds both.

export interface Message {
  subject: string;
  text: string;
}

export const codeMessage = (code: string): Message => ({
  subject: `Earthworks Log: ${code}`,
  text: [
    `Your sign-in code is ${code}. It works for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    `Kirjautumiskoodisi on ${code}. Se on voimassa ${CODE_MINUTES} minuuttia. Jos et pyytänyt koodia, voit ohittaa tämän viestin.`,
  ].join('\n\n'),
});

export interface InvitationFacts {
  companyName: string;
  serverUrl: string;
}

export const invitationMessage = ({ companyName, serverUrl }: InvitationFacts): Message => ({
  subject: `Earthworks Log: ${companyName}`,
  text: [
    `${companyName} has invited you to Earthworks Log. Sign in with this e-mail address.`,
    `${companyName} on kutsunut sinut Earthworks Logiin. Kirjaudu sisään tällä sähköpostiosoitteella.`,
    serverUrl,
  ].join('\n\n'),
});
