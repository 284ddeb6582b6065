import * as z from "zod";
import type { ConnectionScope } from "@/domain/module/connection-scope";
import { ModuleLinkError } from "@/domain/module/link-error";
import {
  CHARACTERISTICS,
  type ControlRequest,
  decodeJson,
  decodeOffset,
  encodeOffsetPacket,
  getMaxPacketBytes,
  OFFSET_BYTES,
  REQUEST_TERMINATOR,
  refusalSchema,
  splitIntoPackets,
} from "@/domain/module/protocol";
import type { GattConnection } from "@/domain/ports/gatt-client";
import { createTaskQueue } from "@/domain/task-queue";

/** ATT's own limit. It covers the system's bonding dialog and the module hashing an image. */
const CONTROL_WRITE_TIMEOUT_MS = 30_000;

const errorResponseSchema = z.object({ error: z.string() });

/** The protocol's exchanges over one connection. */
export interface ModuleSession {
  chunkPayloadBytes: number;
  sendRequest<T>(request: ControlRequest, responseSchema: z.ZodType<T>): Promise<T>;
  writeChunk(offset: number, payload: Uint8Array): Promise<void>;
  /** How many bytes of the image the module holds, or null if its answer is malformed. */
  readAcknowledgedByteCount(): Promise<number | null>;
}

export function createModuleSession(connection: GattConnection, scope: ConnectionScope): ModuleSession {
  // The control characteristic holds one response, so requests must not interleave.
  const enqueueTask = createTaskQueue();

  async function exchangeRequest(request: ControlRequest): Promise<unknown> {
    for (const packet of splitIntoPackets(JSON.stringify(request) + REQUEST_TERMINATOR, connection.mtu)) {
      await scope.runOperation(
        () => connection.write(CHARACTERISTICS.control, packet),
        CONTROL_WRITE_TIMEOUT_MS,
      );
    }
    return decodeJson(await scope.runOperation(() => connection.read(CHARACTERISTICS.control)));
  }

  return {
    chunkPayloadBytes: getMaxPacketBytes(connection.mtu) - OFFSET_BYTES,
    sendRequest: async (request, responseSchema) =>
      parseResponse(request, await enqueueTask(() => exchangeRequest(request)), responseSchema),
    writeChunk: (offset, payload) =>
      scope.runOperation(() =>
        connection.writeWithoutResponse(CHARACTERISTICS.firmware, encodeOffsetPacket(offset, payload)),
      ),
    readAcknowledgedByteCount: async () =>
      decodeOffset(await scope.runOperation(() => connection.read(CHARACTERISTICS.firmware))),
  };
}

function parseResponse<T>(request: ControlRequest, response: unknown, responseSchema: z.ZodType<T>): T {
  const error = errorResponseSchema.safeParse(response).data?.error;
  if (error !== undefined) {
    const reason = refusalSchema.safeParse(error).data ?? "unknown";
    throw new ModuleLinkError(reason, `module refused op=${request.op} with error=${error}`);
  }
  const result = responseSchema.safeParse(response);
  if (!result.success) throw new ModuleLinkError("unknown", `malformed response to op=${request.op}`);
  return result.data;
}
