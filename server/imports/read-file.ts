import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";

/** Drops a byte order mark. Other encodings are refused, since they would import as garbled names. */
async function* decodeFile(path: string): AsyncGenerator<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    for await (const chunk of createReadStream(path)) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ERR_ENCODING_INVALID_ENCODED_DATA") throw error;
    throw new Error(`${path}: not UTF-8 text; unpack the file, or save it with the encoding UTF-8`);
  }
}

export function readText(path: string): Promise<string> {
  return text(decodeFile(path));
}

export async function readJson(path: string): Promise<unknown> {
  const json = await readText(path);
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Error(`${path}: invalid JSON: ${(error as Error).message}`);
  }
}

/** A generator, because readline drops the lines that it reads before the iteration starts. */
export async function* readLines(path: string): AsyncGenerator<string> {
  yield* createInterface({ input: Readable.from(decodeFile(path)), crlfDelay: Number.POSITIVE_INFINITY });
}
