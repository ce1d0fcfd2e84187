const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Left to itself, nodemailer sends the password in clear to a server that does not offer STARTTLS. */
export function withRequiredTls(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!url.password || LOOPBACK.test(url.hostname)) return smtpUrl;
  url.searchParams.delete('ignoreTLS');
  url.searchParams.delete('opportunisticTLS');
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}
