import { CODE_MINUTES } from '@earthworks/shared';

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
  serverUrl: string | null;
}

/** A name must not be able to add lines of its own to a message, or turn the text after it around. */
const oneLine = (name: string): string => name.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ').trim();

export function invitationMessage({ companyName, serverUrl }: InvitationFacts): Message {
  const name = oneLine(companyName);
  return {
    subject: `Earthworks Log: ${name}`,
    text: [
      `${name} has invited you to Earthworks Log. Sign in with this e-mail address. If you already use the app, the invitation is on Profile.`,
      `${name} on kutsunut sinut Earthworks Logiin. Kirjaudu sisään tällä sähköpostiosoitteella. Jos jo käytät sovellusta, kutsu näkyy profiilissasi.`,
      ...(serverUrl ? [serverUrl] : []),
    ].join('\n\n'),
  };
}
