import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/accounts/rules';
import { createSong, createTimestamp, OTHER_EMAIL, signIn } from '../support/requests';
import { describeBackends } from './backends';

const UNAUTHORIZED = { code: 'unauthorized' };

describeBackends((server) => {
  async function signInTwice() {
    const phone = await signIn(server);
    server.clock.advance(30_000);
    return { phone, tablet: await signIn(server) };
  }

  test('an unknown token cannot delete an account', async () => {
    await expect(server.client.deleteAccount('unknown')).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('sign-out revokes only its own token', async () => {
    const { phone, tablet } = await signInTwice();

    await server.client.signOut(phone.token);

    await expect(phone.sync()).rejects.toMatchObject(UNAUTHORIZED);
    expect(await tablet.sync()).toMatchObject({ songs: [] });
  });

  test('a token expires after 180 days without use', async () => {
    const session = await signIn(server);
    server.clock.advance(180 * DAY_MS);

    await expect(session.sync()).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('use renews a token', async () => {
    const session = await signIn(server);
    server.clock.advance(179 * DAY_MS);
    await session.sync();
    server.clock.advance(179 * DAY_MS);

    expect(await session.sync()).toMatchObject({ songs: [] });
  });

  test("a user cannot read another user's records", async () => {
    await (await signIn(server)).sync({ songs: [createSong()] });

    const reply = await (await signIn(server, OTHER_EMAIL)).sync();

    expect(reply.songs).toEqual([]);
  });

  test("a user cannot overwrite another user's record by sending its id", async () => {
    const owner = await signIn(server);
    const otherUser = await signIn(server, OTHER_EMAIL);
    await owner.sync({ songs: [createSong({ notes: 'Private' })] });

    const otherReply = await otherUser.sync({
      songs: [createSong({ name: 'Other', updatedAt: createTimestamp(9), userId: owner.userId })],
    });

    expect(otherReply.songs).toMatchObject([{ name: 'Other', notes: '' }]);
    expect((await owner.sync()).songs).toMatchObject([{ name: 'Opener', notes: 'Private' }]);
  });

  test('deletion revokes the tokens of every device', async () => {
    const { phone, tablet } = await signInTwice();

    await server.client.deleteAccount(phone.token);

    await expect(phone.sync()).rejects.toMatchObject(UNAUTHORIZED);
    await expect(tablet.sync()).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('deletion leaves other accounts intact', async () => {
    const otherUser = await signIn(server, OTHER_EMAIL);
    await otherUser.sync({ songs: [createSong()] });

    await server.client.deleteAccount((await signIn(server)).token);

    expect((await otherUser.sync()).songs).toHaveLength(1);
  });

  test('signing up after a deletion gives an empty account with the same user id', async () => {
    const oldSession = await signIn(server);
    await oldSession.sync({ songs: [createSong()] });
    await server.client.deleteAccount(oldSession.token);

    const newSession = await signIn(server);

    expect(newSession.userId).toBe(oldSession.userId);
    expect((await newSession.sync()).songs).toEqual([]);
  });
});
