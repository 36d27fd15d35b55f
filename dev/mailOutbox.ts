import type { Mailer } from '../backend/src/types';

export interface MailOutbox extends Mailer {
  getLastCode(email: string): string | undefined;
}

/** A mailer that keeps each code instead of sending it. */
export function createMailOutbox(onCode?: (email: string, code: string) => void): MailOutbox {
  const codesByEmail = new Map<string, string>();
  return {
    async sendCode({ email }, code) {
      codesByEmail.set(email, code);
      onCode?.(email, code);
    },
    getLastCode: (email) => codesByEmail.get(email),
  };
}
