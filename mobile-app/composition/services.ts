import type { ComponentType } from "react";
import type { MapViewProps } from "@/domain/ports/map-view";
import type { Ports } from "@/domain/ports/ports";

/** What an entry point hands to the app: real adapters in production, stand-ins in development and tests. */
export interface Services extends Ports {
  MapView: ComponentType<MapViewProps>;
}
