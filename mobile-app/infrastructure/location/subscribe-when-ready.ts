import type { Listener, Unsubscribe } from "@/domain/ports/subscription";

export interface NativeSubscription {
  remove(): void;
}

/** Gives a subscription that starts asynchronously an `Unsubscribe` that also works before it has started. */
export function subscribeWhenReady<T>(
  start: (onValue: Listener<T>, onError: Listener<Error>) => Promise<NativeSubscription>,
  onValue: Listener<T>,
  onError: Listener<Error>,
): Unsubscribe {
  let isActive = true;
  let subscription: NativeSubscription | undefined;

  function reportError(error: Error): void {
    if (isActive) onError(error);
  }

  start((value) => isActive && onValue(value), reportError).then((started) => {
    if (isActive) subscription = started;
    else started.remove();
  }, reportError);

  return () => {
    isActive = false;
    subscription?.remove();
    subscription = undefined;
  };
}
