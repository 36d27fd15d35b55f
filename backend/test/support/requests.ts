export const EMAIL = 'drummer@example.com';
export const OTHER_EMAIL = 'bassist@example.com';

/** Returns the code that was mailed. */
export async function requestCode({ client, mailbox }, email = EMAIL) {
  await client.requestCode({ email });
  return mailbox.getLastCode(email);
}

/** Returns the session, with `sync` taking only the fields of a request that matter. */
export async function signIn(server, email = EMAIL) {
  const session = await server.client.verifyCode({ email, code: await requestCode(server, email) });
  const sync = (fields) =>
    server.client.sync(session.token, { since: null, setlists: [], songs: [], ...fields });
  return { ...session, sync };
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function createTimestamp(minute) {
  return new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
}

export function createSetlist(fields) {
  return {
    id: 'setlist-1',
    name: 'Friday',
    deleted: false,
    updatedAt: createTimestamp(1),
    ...fields,
  };
}

export function createSong(fields) {
  return {
    id: 'song-1',
    setlistId: 'setlist-1',
    position: 0,
    name: 'Opener',
    deleted: false,
    updatedAt: createTimestamp(1),
    ...fields,
  };
}

export function createSongs(songCount, fields) {
  return Array.from({ length: songCount }, (_, position) =>
    createSong({ id: `song-${position}`, position, ...fields }),
  );
}
