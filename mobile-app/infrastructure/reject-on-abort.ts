/** On Android, expo/fetch never settles `response.text()` after an abort or a lost connection. Race it with this. */
export function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The request was aborted.")));
  });
}
