const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HOST_NAME = /^([a-z\d_-]+(\.[a-z\d_-]+)*|\[[\da-f:]+\])$/;
const LOCAL_HOST = /^(localhost$|.+\.local$|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3}$|\[::1\]$)/;

/** The origin of an address as people type or paste it, or null. Only a local address defaults to plain HTTP. */
export function parseServerUrl(typed: string): string | null {
  const text = typed.trim();
  try {
    const { hostname } = new URL(HAS_SCHEME.test(text) ? text : `https://${text}`);
    const scheme = LOCAL_HOST.test(hostname) ? 'http' : 'https';
    const url = new URL(HAS_SCHEME.test(text) ? text : `${scheme}://${text}`);
    const isWebAddress = /^https?:$/.test(url.protocol) && HOST_NAME.test(hostname) && !url.username;
    return isWebAddress ? url.origin : null;
  } catch {
    return null;
  }
}

/** A release build fails on plain HTTP as if there were no signal: Android's always, and iOS's beyond the local network. */
export function needsHttps(url: string | null, build: { os: string; isDebug: boolean }): boolean {
  if (!url?.startsWith('http:') || build.isDebug) return false;
  return build.os === 'android' || (build.os === 'ios' && !LOCAL_HOST.test(new URL(url).hostname));
}
