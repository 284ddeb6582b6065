import { LIST_CHANGES } from "@leeway/contract/sync";
import {
  type CollectionKey,
  getLatestRevision,
  type RevisedRecord,
  type SyncedRecordRepository,
} from "./repository";

interface ListRequest {
  /** The If-None-Match header. */
  etag: string | undefined;
  acceptsChanges: boolean;
}

function createHeaders(revision: number): Record<string, string> {
  return { etag: `W/"${revision}"`, "content-type": "application/json", "cache-control": "no-store" };
}

function parseRevision(etag: string | undefined): number | undefined {
  const digits = etag?.match(/^W\/"(\d{1,15})"$/)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function formatRecords(records: RevisedRecord[]): string {
  const jsonTexts = records.map(({ json }) => json).filter((json) => json !== null);
  return `[${jsonTexts.join(",")}]`;
}

function formatChanges(records: RevisedRecord[]): string {
  const deletedIds = records.filter(({ json }) => json === null).map(({ id }) => id);
  return `{"records":${formatRecords(records)},"deletedIds":${JSON.stringify(deletedIds)}}`;
}

/** Undefined where the client needs the whole list, as when its revision is ahead of a restored database. */
async function createConditionalResponse(
  repository: SyncedRecordRepository,
  key: CollectionKey,
  knownRevision: number,
  acceptsChanges: boolean,
): Promise<Response | undefined> {
  const records = await repository.list(key, knownRevision);
  const revision = getLatestRevision(records);
  const headers = createHeaders(revision);
  if (revision === knownRevision) return new Response(null, { status: 304, headers });
  if (revision < knownRevision || !acceptsChanges) return undefined;
  return new Response(formatChanges(records.filter((record) => record.revision > knownRevision)), {
    status: LIST_CHANGES.status,
    headers: { ...headers, im: LIST_CHANGES.manipulation },
  });
}

/** Answers 304, the changes since `etag`, or the whole list. */
export async function createListResponse(
  repository: SyncedRecordRepository,
  key: CollectionKey,
  { etag, acceptsChanges }: ListRequest,
): Promise<Response> {
  const knownRevision = parseRevision(etag);
  if (knownRevision !== undefined) {
    const response = await createConditionalResponse(repository, key, knownRevision, acceptsChanges);
    if (response) return response;
  }
  const records = await repository.list(key, 0);
  return new Response(formatRecords(records), { headers: createHeaders(getLatestRevision(records)) });
}
