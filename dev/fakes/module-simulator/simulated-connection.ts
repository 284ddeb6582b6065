import { createEmitter } from "@/domain/emitter";
import { ModuleLinkError } from "@/domain/module/link-error";
import {
  CHARACTERISTICS,
  encodeOffsetPacket,
  getMaxPacketBytes,
  REQUEST_TERMINATOR,
  splitIntoPackets,
} from "@/domain/module/protocol";
import type { GattConnection } from "@/domain/ports/gatt-client";
import { createRequestHandler } from "./request-handler";
import type { SimulatedModule } from "./simulated-modules";
import type { Simulation } from "./simulation";

export interface SimulatedConnection extends GattConnection {
  notifyPacket(packet: Uint8Array): void;
  close(): void;
}

interface ConnectionEvents {
  dropConnection(): void;
  scheduleRestart(): void;
}

export function createSimulatedConnection(
  module: SimulatedModule,
  simulation: Simulation,
  { dropConnection, scheduleRestart }: ConnectionEvents,
): SimulatedConnection {
  const { mtu, traffic, faults, telemetry } = simulation;
  const handler = createRequestHandler(module, simulation, scheduleRestart);
  const notifications = createEmitter<Uint8Array>();
  const requestDecoder = new TextDecoder();
  let requestText = "";
  let responseText = "";
  let unacknowledgedByteCount = 0;
  let isOpen = true;

  const stopStream = telemetry.streamFrames((json) => {
    if (handler.isAuthenticated()) splitIntoPackets(json, mtu).forEach(notifications.emit);
  });

  function assertOpen(): void {
    if (!isOpen) throw new ModuleLinkError("connectionLost");
  }

  function receiveRequestPacket(packet: Uint8Array): void {
    requestText += requestDecoder.decode(packet, { stream: true });
    if (!requestText.endsWith(REQUEST_TERMINATOR)) return;
    responseText = JSON.stringify(handler.handleRequest(JSON.parse(requestText)));
    requestText = "";
  }

  function receiveChunk(packet: Uint8Array): void {
    const receiver = handler.getFirmwareReceiver();
    if (!receiver) return;
    receiver.receiveChunk(packet);
    unacknowledgedByteCount += packet.length;
    const receivedPercent = (100 * receiver.getReceivedByteCount()) / receiver.manifest.size;
    if (faults.disconnectAtPercent === null || receivedPercent < faults.disconnectAtPercent) return;
    faults.disconnectAtPercent = null;
    dropConnection();
  }

  function receivePacket(characteristic: string, packet: Uint8Array): void {
    assertOpen();
    if (packet.length > getMaxPacketBytes(mtu)) {
      throw new ModuleLinkError("unknown", `packet length=${packet.length} exceeds mtu=${mtu}`);
    }
    traffic.writtenByteCount += packet.length;
    if (characteristic === CHARACTERISTICS.control) receiveRequestPacket(packet);
    if (characteristic === CHARACTERISTICS.firmware) receiveChunk(packet);
  }

  async function acknowledgeChunks(): Promise<Uint8Array> {
    if (simulation.transferBytesPerSecond !== null) {
      const delayMs = (1_000 * unacknowledgedByteCount) / simulation.transferBytesPerSecond;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      assertOpen();
    }
    unacknowledgedByteCount = 0;
    return encodeOffsetPacket(handler.getFirmwareReceiver()?.getReceivedByteCount() ?? 0);
  }

  return {
    mtu,
    async read(characteristic) {
      assertOpen();
      traffic.roundTripCount++;
      if (characteristic === CHARACTERISTICS.firmware) return acknowledgeChunks();
      return new TextEncoder().encode(responseText);
    },
    async write(characteristic, packet) {
      traffic.roundTripCount++;
      receivePacket(characteristic, packet);
    },
    writeWithoutResponse: async (characteristic, packet) => receivePacket(characteristic, packet),
    monitor(characteristic, onPacket) {
      if (characteristic === CHARACTERISTICS.telemetry) notifications.subscribe(onPacket);
    },
    notifyPacket: notifications.emit,
    close() {
      isOpen = false;
      stopStream();
    },
  };
}
