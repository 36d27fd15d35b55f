// The simulation's oracle. It uses no merge code: it logs each version that a user created and
// the version that the user saw at the time, then derives the results that are acceptable.
import assert from 'node:assert/strict';

const DELETED = 'deleted';

/** Every edit gives a song unique notes and a setlist a unique name. */
function getValue(record) {
  return !record || record.deleted ? DELETED : (record.notes ?? record.name);
}

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

function indexRecords(documents) {
  const records = [...documents.values()].flatMap(({ record, songs, tombstones }) => [
    record,
    ...songs,
    ...tombstones,
  ]);
  return indexById(records);
}

/** A reorder does not edit a song. Deleting a setlist that had returned edits only its timestamp. */
function wasEdited(previous, record) {
  if (!('setlistId' in record)) return previous?.updatedAt !== record.updatedAt;
  return previous?.name !== record.name || getValue(previous) !== getValue(record);
}

function isAncestor(version, descendant) {
  const { parent } = descendant;
  return parent !== undefined && (parent === version || isAncestor(version, parent));
}

/** A version loses to a saved one that is later or was based on it. An unsaved one can be lost. */
function listPossibleWinners(versions) {
  const savedVersions = versions.filter(({ isSaved }) => isSaved);
  return versions.filter(
    (version) =>
      !savedVersions.some(
        (saved) => saved.timestamp > version.timestamp || isAncestor(version, saved),
      ),
  );
}

export function createHistory() {
  const recordVersions = new Map();
  const orderVersions = new Map();
  const unsavedVersions = new Map();

  function addVersion(versionsById, id, app, version) {
    versionsById.set(id, [...(versionsById.get(id) ?? []), version]);
    unsavedVersions.set(app, [...(unsavedVersions.get(app) ?? []), version]);
  }

  return {
    /** Logs the records whose content differs from that in `previousDocuments`. */
    recordEdit(app, previousDocuments) {
      const previousRecords = indexRecords(previousDocuments);
      for (const [id, record] of indexRecords(app.library.documents)) {
        const previous = previousRecords.get(id);
        if (!wasEdited(previous, record)) continue;
        const parent = recordVersions
          .get(id)
          ?.find(
            ({ timestamp, value }) =>
              timestamp === previous.updatedAt && value === getValue(previous),
          );
        const version = { value: getValue(record), timestamp: record.updatedAt, parent };
        addVersion(recordVersions, id, app, version);
      }
    },

    recordOrder(app, setlistId) {
      const { songs } = app.library.documents.get(setlistId);
      const version = { songIds: songs.map(({ id }) => id), timestamp: songs[0].positionUpdatedAt };
      addVersion(orderVersions, setlistId, app, version);
    },

    markSaved(app) {
      for (const version of unsavedVersions.get(app) ?? []) version.isSaved = true;
      unsavedVersions.delete(app);
    },

    assertNoLostEdit({ documents, setlists }) {
      // A song counts as live only if the user can see it.
      const setlistRecords = [...documents.values()].map(({ record }) => record);
      const records = indexById([...setlistRecords, ...setlists.flatMap(({ songs }) => songs)]);
      for (const [id, versions] of recordVersions) {
        if (!records.has(id) && !versions.some(({ isSaved }) => isSaved)) continue;
        const expectedValues = listPossibleWinners(versions).map(({ value }) => value);
        const value = getValue(records.get(id));
        assert(
          expectedValues.includes(value),
          `Record ${id} is "${value}", expected one of "${expectedValues}"`,
        );
      }
    },

    assertNoLostOrder(documents) {
      for (const [setlistId, versions] of orderVersions) {
        const [winner, ...otherWinners] = listPossibleWinners(versions);
        // Two reorders in the same millisecond only have to converge.
        if (!winner.isSaved || otherWinners.length > 0) continue;
        const songIds = documents.get(setlistId)?.songs.map(({ id }) => id) ?? [];
        assert.deepEqual(
          songIds.filter((id) => winner.songIds.includes(id)),
          winner.songIds.filter((id) => songIds.includes(id)),
          `Setlist ${setlistId} lost its last order`,
        );
      }
    },
  };
}
