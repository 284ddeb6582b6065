import { useEffect, useRef, useState } from "react";
import type { ImportFailure } from "@/components/trips/describe-import-failure";
import { useServices } from "@/composition/app-context";
import { type ImportedTrip, importGpx } from "@/domain/gpx/import-gpx";
import { t } from "@/i18n";

export type GpxImportState =
  | { status: "idle" | "cancelled" }
  | { status: "reading"; fileName: string; ratio: number }
  | { status: "imported"; trips: ImportedTrip[] }
  | { status: "failed"; failure: ImportFailure };

interface GpxImport {
  state: GpxImportState;
  pickFile(): void;
  cancelImport(): void;
}

export function useGpxImport(): GpxImport {
  const { documentPicker } = useServices();
  const [state, setState] = useState<GpxImportState>({ status: "idle" });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function importFile(): Promise<void> {
    const file = await documentPicker.pickFile();
    if (!file) return;
    controllerRef.current = new AbortController();
    const onProgress = (ratio: number): void => setState({ status: "reading", fileName: file.name, ratio });
    onProgress(0);
    setState(
      await importGpx(
        { byteCount: file.byteCount, readText: async () => new TextDecoder().decode(await file.readBytes()) },
        {
          getFallbackName: (number) => t("trips.import.fallbackName", { number }),
          signal: controllerRef.current.signal,
          onProgress,
        },
      ),
    );
  }

  return {
    state,
    pickFile: () =>
      void importFile().catch(() => setState({ status: "failed", failure: { reason: "unreadable" } })),
    cancelImport: () => controllerRef.current?.abort(),
  };
}
