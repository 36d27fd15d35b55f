import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_INTERVAL_SECONDS = 30;

const MAX_EMAIL_LENGTH = 254;

// Zod's pattern refuses valid addresses such as r&b@example.com and info@café.example.
const ALPHANUMERIC = 'a-z0-9\u00C0-\u1FFF\u3040-\uD7FF';
const ATOM = `[${ALPHANUMERIC}!#$%&'*+/=?^_\`{|}~-]+`;
const LABEL = `[${ALPHANUMERIC}][${ALPHANUMERIC}-]*`;
const EMAIL_ADDRESS = new RegExp(`^${ATOM}(\\.${ATOM})*@${LABEL}(\\.${LABEL})+$`);

/** Accepts exactly one address: the mail library would deliver to every address of a list. */
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: EMAIL_ADDRESS }));

export const codeRequestSchema = z.object({
  email: emailSchema,
  /** The language of the email. English is used for a missing or unsupported one. */
  language: z.string().optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Any string is accepted as `code`, so that a malformed code is answered like a wrong one. */
export const verifyRequestSchema = z.object({ email: emailSchema, code: z.string().trim() });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const sessionSchema = z.object({ token: z.string().min(1), userId: z.string().min(1) });
export type Session = z.infer<typeof sessionSchema>;

/** Returns the first `CODE_LENGTH` digits of typed or pasted text. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
