import { CODE_LIFETIME_MINUTES } from '@steady-set/core/sync/signIn';

const ENGLISH = {
  subject: 'Your Steady Set code',
  instruction: 'Enter this code in Steady Set to sign in:',
  footer: `It is valid for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.`,
};

const TRANSLATIONS = new Map([
  [
    'it',
    {
      subject: 'Il tuo codice Steady Set',
      instruction: 'Inserisci questo codice in Steady Set per accedere:',
      footer: `È valido per ${CODE_LIFETIME_MINUTES} minuti. Se non l’hai richiesto, ignora questa email.`,
    },
  ],
  [
    'es',
    {
      subject: 'Tu código de Steady Set',
      instruction: 'Escribe este código en Steady Set para iniciar sesión:',
      footer: `Es válido durante ${CODE_LIFETIME_MINUTES} minutos. Si no lo has pedido, ignora este correo.`,
    },
  ],
  [
    'fr',
    {
      subject: 'Votre code Steady Set',
      instruction: 'Saisissez ce code dans Steady Set pour vous connecter :',
      footer: `Il est valable ${CODE_LIFETIME_MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
    },
  ],
]);

/** The code stays out of the subject, which mail servers write to their logs. */
export function createCodeMessage(
  code: string,
  language = 'en',
): { subject: string; text: string } {
  const { subject, instruction, footer } = TRANSLATIONS.get(language) ?? ENGLISH;
  return { subject, text: `${instruction}\n\n${code}\n\n${footer}\n` };
}
