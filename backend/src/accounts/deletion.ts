import type { Database } from '../db/schema';
import { hashEmail } from './codes';
import { authenticateUser } from './sessions';

export async function deleteAccount(
  database: Database,
  authSecret: string,
  token: string,
  now: number,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const user = await authenticateUser(transaction, token, now, { lockUser: true });
    // The foreign keys cascade to sessions and records.
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
    await transaction
      .deleteFrom('signInCodes')
      .where('emailHash', '=', hashEmail(authSecret, user.email))
      .execute();
  });
}
