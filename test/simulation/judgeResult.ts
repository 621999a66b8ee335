import { decodeBody } from '../fakeProvider/fakeHttp';
import type { FakeSource } from '../fakeProvider/accountData';
import type { FakeDatabase } from '../fakeProvider/FakeDatabase';
import { ACCOUNT_ID } from '../queue/createQueueHarness';
import type { Capture } from './workload';

export function listSources(database: FakeDatabase) {
  return database.getAccount(ACCOUNT_ID).notebooks.flatMap(notebook => notebook.sources);
}

function hasMarker({ status, text, url, bytes }: FakeSource, marker: string) {
  return status !== 'failed' && (text ?? url ?? decodeBody(bytes ?? '')).includes(marker);
}

/** Counts the sources in all notebooks whose content has `marker`. */
export function countCopies(database: FakeDatabase, marker: string) {
  return listSources(database).filter(source => hasMarker(source, marker)).length;
}

function countMarkers(captures: Capture[], marker: string) {
  return captures.filter(({ markers }) => markers.includes(marker)).length;
}

/** Compares the content at the provider with what the user sent. It ignores what the queue says. */
export function judgeContent(database: FakeDatabase, captures: Capture[], deletedIds: Set<string>) {
  const keptCaptures = captures.filter(({ input }) => !deletedIds.has(input.id));
  let lostCount = 0;
  let duplicatedCount = 0;
  for (const marker of new Set(captures.flatMap(({ markers }) => markers))) {
    const copyCount = countCopies(database, marker);
    lostCount += Math.max(0, countMarkers(keptCaptures, marker) - copyCount);
    duplicatedCount += Math.max(0, copyCount - countMarkers(captures, marker));
  }
  return { lostCount, duplicatedCount };
}

/** Counts the sources in another notebook than their capture's. A shared link has no one capture. */
export function countMisplacedSources(
  database: FakeDatabase,
  captures: Capture[],
  movedIds: Set<string>,
) {
  const { notebooks } = database.getAccount(ACCOUNT_ID);
  return captures
    .filter(
      ({ input, markers }) => !movedIds.has(input.id) && countMarkers(captures, markers[0]) === 1,
    )
    .flatMap(({ input, markers }) =>
      notebooks
        .filter(({ id }) => id !== input.notebookRemoteId)
        .flatMap(({ sources }) => sources)
        .filter(source => markers.some(marker => hasMarker(source, marker))),
    ).length;
}

/** Counts the parts of split jobs that are not titled "<name> (part n/N)". */
export function countMistitledParts(database: FakeDatabase, captures: Capture[]) {
  return captures
    .filter(({ markers }) => markers.length > 1)
    .flatMap(({ input, markers }) =>
      markers.filter((marker, index) => {
        const name = input.kind === 'file' ? input.name : input.title;
        const source = listSources(database).find(candidate => hasMarker(candidate, marker));
        return source?.title !== `${name} (part ${index + 1}/${markers.length})`;
      }),
    ).length;
}
