import type { ModuleMemory } from "./module-memory";
import type { TelemetrySource } from "./telemetry-source";

export interface TrafficCounts {
  connectionCount: number;
  writtenByteCount: number;
  /** Reads and writes with response, each of which waits for the module. */
  roundTripCount: number;
}

/** Each fault applies once. */
export interface FirmwareFaults {
  disconnectAtPercent: number | null;
  rejectsImage: boolean;
  failsToBoot: boolean;
}

/** The state that the simulator's controls change and its connections read. */
export interface Simulation {
  memory: ModuleMemory;
  telemetry: TelemetrySource;
  traffic: TrafficCounts;
  faults: FirmwareFaults;
  mtu: number;
  /** Null transfers an image without any timer. */
  transferBytesPerSecond: number | null;
}
