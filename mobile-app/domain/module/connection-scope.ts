import { createEmitter } from "@/domain/emitter";
import { type LinkFailureReason, ModuleLinkError } from "@/domain/module/link-error";

const OPERATION_TIMEOUT_MS = 10_000;

/** The lifetime of one connection. Once it is closed, its pending and later operations reject. */
export interface ConnectionScope {
  runOperation<T>(operation: () => Promise<T>, timeoutMs?: number): Promise<T>;
  close(reason: LinkFailureReason): void;
  isClosed(): boolean;
  throwIfClosed(): void;
}

/** A timeout closes the scope, because ATT allows no further request while one is unanswered. */
export function createConnectionScope(onClosed: (reason: LinkFailureReason) => void): ConnectionScope {
  const closures = createEmitter<ModuleLinkError>();
  let closeError: ModuleLinkError | null = null;

  function closeScope(reason: LinkFailureReason): void {
    if (closeError) return;
    closeError = new ModuleLinkError(reason);
    closures.emit(closeError);
    onClosed(reason);
  }

  function throwIfClosed(): void {
    if (closeError) throw closeError;
  }

  async function runOperation<T>(operation: () => Promise<T>, timeoutMs = OPERATION_TIMEOUT_MS): Promise<T> {
    throwIfClosed();
    const timer = setTimeout(() => closeScope("timeout"), timeoutMs);
    let unsubscribe = (): void => {};
    try {
      return await new Promise<T>((resolve, reject) => {
        unsubscribe = closures.subscribe(reject);
        operation().then(resolve, reject);
      });
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
  }

  return { runOperation, close: closeScope, throwIfClosed, isClosed: () => closeError !== null };
}
