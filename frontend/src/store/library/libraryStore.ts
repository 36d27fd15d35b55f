import { listDeletedItems } from '@steady-set/core/library/deletedItems';
import type { SetlistDocument } from '@steady-set/core/library/document';
import { decodeDocument, encodeDocument } from '@steady-set/core/library/documentCodec';
import { haveSameRecords, mergeDocuments } from '@steady-set/core/library/mergeDocument';
import { adoptDocument } from '@steady-set/core/library/outbox';
import { applyRetention, getRemainingDays, isObsolete } from '@steady-set/core/library/retention';
import { listSetlists } from '@steady-set/core/library/view';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Services } from '../../services/types';
import type { StorageStore } from '../storage/types';
import { createEditActions } from './editActions';
import { createSelectionTracker, NO_SELECTION } from './selection';
import type { LibraryState, LibraryStore } from './types';

export const SETLIST_KEY_PREFIX = 'setlist:';

type ChangeOrigin = LibraryState['changeOrigin'];

export function createLibraryStore(
  services: Pick<Services, 'clock' | 'createId'>,
  { storage }: { storage: StorageStore },
): LibraryStore {
  const { clock } = services;

  return createStore<LibraryState>((set, get) => {
    let ownerId: string | null = null;
    const selection = createSelectionTracker(storage);
    const collection = storage.getState().openCollection<SetlistDocument>({
      keyPrefix: SETLIST_KEY_PREFIX,
      getId: (document) => document.record.id,
      decode: decodeDocument,
      encode(id) {
        const document = get().documents.get(id);
        return document ? encodeDocument(document) : null;
      },
      onExternalItem: (document) => receiveStoredDocuments([document]),
    });

    function normalizeDocument(document: SetlistDocument): SetlistDocument {
      return adoptDocument(applyRetention(document, clock.now()), ownerId);
    }

    function publishDocuments(
      changed: Iterable<SetlistDocument>,
      changeOrigin: ChangeOrigin,
    ): void {
      const previous = get();
      const documents = new Map(previous.documents);
      for (const document of changed) {
        if (isObsolete(document)) documents.delete(document.record.id);
        else documents.set(document.record.id, document);
      }
      const setlists = listSetlists(documents);
      set({
        documents,
        ...selection.reconcile(documents, previous.documents),
        ...(shallow(setlists, previous.setlists) ? {} : { setlists, changeOrigin }),
      });
    }

    function saveDocuments(
      documents: readonly SetlistDocument[],
      changeOrigin: ChangeOrigin,
    ): void {
      const changed = documents
        .map(normalizeDocument)
        .filter((document) => document !== get().documents.get(document.record.id));
      if (changed.length === 0) return;
      for (const { record } of changed) collection.save(record.id);
      publishDocuments(changed, changeOrigin);
    }

    /** Writes back only what storage lacks. Otherwise two tabs would write in an endless loop. */
    function receiveStoredDocuments(storedDocuments: readonly SetlistDocument[]): void {
      const received = new Map<string, SetlistDocument>();
      for (const stored of storedDocuments) {
        const { id } = stored.record;
        const local = received.get(id) ?? get().documents.get(id);
        const document = normalizeDocument(local ? mergeDocuments(local, stored) : stored);
        const isStored = local
          ? document.ownerId === stored.ownerId && haveSameRecords(document, stored)
          : document === stored;
        if (!isStored) collection.save(id);
        received.set(id, document);
      }
      publishDocuments(received.values(), 'external');
    }

    return {
      setlists: [],
      documents: new Map(),
      changeOrigin: 'user',
      ...NO_SELECTION,
      ...createEditActions(services, {
        getDocuments: () => get().documents,
        saveDocuments: (documents) => saveDocuments(documents, 'user'),
      }),

      async load() {
        await selection.load();
        await collection.load(receiveStoredDocuments);
      },
      activateSetlist: (setlistId) => set(selection.select(get().documents, setlistId)),
      activateSong: (setlistId, songId) =>
        set(selection.select(get().documents, setlistId, songId)),

      listDeletedItems: () => listDeletedItems(get().documents, clock.now()),
      listReplacedVersions: (setlistId, songId) =>
        (get().documents.get(setlistId)?.replacedVersions ?? [])
          .filter(({ song }) => song.id === songId)
          .filter(({ replacedAt }) => getRemainingDays(replacedAt, clock.now()) > 0)
          .reverse(),

      setOwner(nextOwnerId) {
        ownerId = nextOwnerId;
        saveDocuments([...get().documents.values()], 'external');
      },
      isStoredWithoutOwner: (setlistId) => collection.getStoredItem(setlistId)?.ownerId === null,
      putSyncedDocuments: (documents) => saveDocuments(documents, 'external'),
    };
  });
}
