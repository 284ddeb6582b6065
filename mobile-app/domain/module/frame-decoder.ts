import { decodeJson } from "@/domain/module/protocol";
import { parseSample, type TelemetrySample } from "@/domain/telemetry/sample";

export const MAX_FRAME_BYTES = 1_024;
export const FRAME_BUFFER_BYTES = 2 * MAX_FRAME_BYTES;

const OPENING_BRACE = "{".charCodeAt(0);
const CLOSING_BRACE = "}".charCodeAt(0);
const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = "\\".charCodeAt(0);

export interface FrameDecoder {
  /** Returns the samples whose frames end in `packet`. */
  decodePacket(packet: Uint8Array): TelemetrySample[];
  getBufferedByteCount(): number;
}

/**
 * Frames have no delimiter. Each closing brace is matched backwards to its opening brace, so garbage
 * or a truncated frame earlier in the buffer cannot affect a later frame.
 */
export function createFrameDecoder(): FrameDecoder {
  const buffer = new Uint8Array(FRAME_BUFFER_BYTES);
  let byteCount = 0;

  function appendByte(byte: number): void {
    if (byteCount === buffer.length) {
      buffer.copyWithin(0, byteCount - MAX_FRAME_BYTES);
      byteCount = MAX_FRAME_BYTES;
    }
    buffer[byteCount++] = byte;
  }

  return {
    decodePacket(packet) {
      const samples: TelemetrySample[] = [];
      for (const byte of packet) {
        appendByte(byte);
        const sample = byte === CLOSING_BRACE ? parseTrailingFrame(buffer.subarray(0, byteCount)) : null;
        if (!sample) continue;
        samples.push(sample);
        byteCount = 0;
      }
      return samples;
    },
    getBufferedByteCount: () => byteCount,
  };
}

function parseTrailingFrame(bytes: Uint8Array): TelemetrySample | null {
  const startIndex = findTrailingObjectStart(bytes);
  if (startIndex === null) return null;
  const sample = parseSample(decodeJson(bytes.subarray(startIndex)));
  // An object in value position is either an unknown field or the frame after a truncated one.
  // Only a frame has `t`.
  const isNested = sample?.moduleTimeS === undefined && expectsValue(bytes.subarray(0, startIndex));
  return isNested ? null : sample;
}

function findTrailingObjectStart(bytes: Uint8Array): number | null {
  let depth = 0;
  let isInString = false;
  for (let index = bytes.length - 1; index >= 0; index--) {
    const byte = bytes[index];
    if (byte === QUOTE && !isEscaped(bytes, index)) isInString = !isInString;
    if (isInString) continue;
    if (byte === CLOSING_BRACE) depth++;
    if (byte === OPENING_BRACE) depth--;
    if (depth === 0) return index;
  }
  return null;
}

function isEscaped(bytes: Uint8Array, index: number): boolean {
  let backslashCount = 0;
  while (bytes[index - backslashCount - 1] === BACKSLASH) backslashCount++;
  return backslashCount % 2 === 1;
}

function expectsValue(precedingBytes: Uint8Array): boolean {
  const text = new TextDecoder().decode(precedingBytes).trimEnd();
  return [":", "[", ","].some((punctuation) => text.endsWith(punctuation));
}
