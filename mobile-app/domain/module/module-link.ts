import { createEmitter } from "@/domain/emitter";
import { type ConnectionScope, createConnectionScope } from "@/domain/module/connection-scope";
import { transferFirmware } from "@/domain/module/firmware-transfer";
import { createFrameDecoder } from "@/domain/module/frame-decoder";
import { type LinkFailureReason, ModuleLinkError } from "@/domain/module/link-error";
import { createModuleSession, type ModuleSession } from "@/domain/module/module-session";
import {
  CHARACTERISTICS,
  emptyResponseSchema,
  infoResponseSchema,
  pairResponseSchema,
} from "@/domain/module/protocol";
import { createRepeatFilter } from "@/domain/module/repeat-filter";
import type { GattClient, GattConnection } from "@/domain/ports/gatt-client";
import type { ModuleLink } from "@/domain/ports/module-link";
import type { TelemetrySample } from "@/domain/telemetry/sample";

/** Covers connection, MTU negotiation and service discovery. */
const CONNECT_TIMEOUT_MS = 20_000;

export function createModuleLink(gattClient: GattClient): ModuleLink {
  const frames = createEmitter<TelemetrySample>();
  const connectionLosses = createEmitter();
  const isNewSample = createRepeatFilter();
  let currentScope: ConnectionScope | null = null;
  let authenticatedSession: ModuleSession | null = null;
  let transferringSession: ModuleSession | null = null;

  function handleScopeClosed(reason: LinkFailureReason): void {
    const wasEstablished = authenticatedSession !== null;
    authenticatedSession = null;
    // Whoever cancels a connection also ends it in `gattClient`.
    if (reason === "cancelled") return;
    void gattClient.disconnect();
    if (wasEstablished) connectionLosses.emit();
  }

  function monitorFrames(bleId: string, connection: GattConnection, scope: ConnectionScope): void {
    const decoder = createFrameDecoder();
    connection.monitor(CHARACTERISTICS.telemetry, (packet) => {
      for (const sample of decoder.decodePacket(packet)) {
        if (!scope.isClosed() && isNewSample(bleId, sample)) frames.emit(sample);
      }
    });
  }

  async function openSession<T>(
    bleId: string,
    handshake: (session: ModuleSession) => Promise<T>,
  ): Promise<T> {
    currentScope?.close("cancelled");
    const scope = createConnectionScope(handleScopeClosed);
    currentScope = scope;
    try {
      const connection = await scope.runOperation(
        () => gattClient.connect(bleId, () => scope.close("connectionLost")),
        CONNECT_TIMEOUT_MS,
      );
      const session = createModuleSession(connection, scope);
      const result = await handshake(session);
      scope.throwIfClosed();
      monitorFrames(bleId, connection, scope);
      authenticatedSession = session;
      return result;
    } catch (error) {
      if (!scope.isClosed()) void disconnectModule();
      throw error;
    }
  }

  function disconnectModule(): Promise<void> {
    currentScope?.close("cancelled");
    return gattClient.disconnect();
  }

  function getSession(): ModuleSession {
    if (!authenticatedSession) throw new ModuleLinkError("connectionLost", "no module is connected");
    return authenticatedSession;
  }

  return {
    requestAccess: gattClient.requestAccess,
    onBluetoothState: gattClient.onBluetoothState,
    scan: gattClient.scan,
    onFrame: frames.subscribe,
    onConnectionLost: connectionLosses.subscribe,
    disconnect: disconnectModule,
    pair: (bleId, code) =>
      openSession(bleId, async (session) => {
        const { secret } = await session.sendRequest({ op: "pair", code }, pairResponseSchema);
        const info = await session.sendRequest({ op: "getInfo" }, infoResponseSchema);
        return { credentials: { bleId, secret }, info };
      }),
    connect: ({ bleId, secret }) =>
      openSession(bleId, async (session) => {
        await session.sendRequest({ op: "authenticate", secret }, emptyResponseSchema);
        return session.sendRequest({ op: "getInfo" }, infoResponseSchema);
      }),
    async writeFirmware(target, image, options) {
      const session = getSession();
      if (transferringSession === session) {
        throw new ModuleLinkError("unknown", "a firmware transfer is already running");
      }
      transferringSession = session;
      try {
        await transferFirmware(session, target, image, options);
      } finally {
        if (transferringSession === session) transferringSession = null;
      }
    },
    async revokeThisPhone() {
      await getSession().sendRequest({ op: "revokeThisPhone" }, emptyResponseSchema);
    },
    async revokeOtherPhones() {
      await getSession().sendRequest({ op: "revokeOtherPhones" }, emptyResponseSchema);
    },
  };
}
