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

  async function importFile(signal: AbortSignal): Promise<void> {
    const file = await documentPicker.pickFile();
    if (!file || signal.aborted) return;
    const onProgress = (ratio: number): void => setState({ status: "reading", fileName: file.name, ratio });
    onProgress(0);
    const result = await importGpx(
      { byteCount: file.byteCount, readText: async () => new TextDecoder().decode(await file.readBytes()) },
      { getFallbackName: (number) => t("trips.import.fallbackName", { number }), signal, onProgress },
    );
    if (!signal.aborted) setState(result);
  }

  return {
    state,
    pickFile() {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      importFile(signal).catch(() => {
        if (!signal.aborted) setState({ status: "failed", failure: { reason: "unreadable" } });
      });
    },
    cancelImport() {
      controllerRef.current?.abort();
      // Reading the file cannot be aborted, so the screen does not wait for it.
      setState({ status: "cancelled" });
    },
  };
}
