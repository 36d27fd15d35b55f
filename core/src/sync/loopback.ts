const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i;

/** Unencrypted HTTP and SMTP are allowed only for these hosts. */
export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST.test(host);
}
