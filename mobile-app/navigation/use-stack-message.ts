import { useEffect } from "react";
import { useSnackbar } from "@/design-system";
import { navigationRef } from "@/navigation/navigation-ref";

/** Shows a new `message` on a screen above the tabs, which covers the tabs' own banners. */
export function useStackMessage(message: string | undefined): void {
  const showMessage = useSnackbar();
  useEffect(() => {
    if (message && navigationRef.isReady() && navigationRef.getRootState()?.index !== 0) showMessage(message);
  }, [message, showMessage]);
}
