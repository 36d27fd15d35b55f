import { BackendError } from '@steady-set/core/sync/backend';
import { CODE_LIFETIME_MINUTES, RESEND_INTERVAL_SECONDS } from '@steady-set/core/sync/signIn';

const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
/** Counted from the token's last use. */
export const SESSION_LIFETIME_MS = 180 * DAY_MS;

export const MAX_ATTEMPTS_PER_CODE = 5;
export const MAX_DAILY_FAILURES_PER_EMAIL = 20;
/** A code that is used to sign in does not count. */
const MAX_DAILY_SENDS_PER_EMAIL = 20;
/** High enough for a school, a festival or a mobile carrier behind one IP address. */
export const MAX_HOURLY_SENDS_PER_CALLER = 300;

/** The counters of one email address. They reset at `windowEndsAt`. */
export interface EmailQuota {
  resendAt: Date;
  windowEndsAt: Date;
  sendCount: number;
  failureCount: number;
}

function getSecondsUntil(date: Date, now: number): number {
  return Math.ceil((date.getTime() - now) / 1000);
}

export function createRateLimitError(message: string, retryAt: Date, now: number): BackendError {
  return new BackendError('rateLimited', message, getSecondsUntil(retryAt, now));
}

export function createEmailQuota(now: number): EmailQuota {
  return {
    resendAt: new Date(0),
    windowEndsAt: new Date(now + DAY_MS),
    sendCount: 0,
    failureCount: 0,
  };
}

/** Returns `storedQuota` after one more code, or throws if a limit forbids sending it. */
export function consumeEmailQuota(storedQuota: EmailQuota, now: number): EmailQuota {
  if (storedQuota.resendAt.getTime() > now) {
    throw new BackendError(
      'resendTooSoon',
      `A code was sent less than ${RESEND_INTERVAL_SECONDS} seconds ago`,
      getSecondsUntil(storedQuota.resendAt, now),
    );
  }

  const quota = storedQuota.windowEndsAt.getTime() > now ? storedQuota : createEmailQuota(now);
  if (quota.failureCount >= MAX_DAILY_FAILURES_PER_EMAIL) {
    const message = `The limit is ${MAX_DAILY_FAILURES_PER_EMAIL} wrong codes per email per day`;
    throw createRateLimitError(message, quota.windowEndsAt, now);
  }
  if (quota.sendCount >= MAX_DAILY_SENDS_PER_EMAIL) {
    const message = `The limit is ${MAX_DAILY_SENDS_PER_EMAIL} unused codes per email per day`;
    throw createRateLimitError(message, quota.windowEndsAt, now);
  }
  return {
    ...quota,
    resendAt: new Date(now + RESEND_INTERVAL_SECONDS * 1000),
    sendCount: quota.sendCount + 1,
  };
}
