import { useServices } from "@/composition/app-context";
import { useSnackbar } from "@/design-system";
import type { Links } from "@/domain/ports/links";
import { t } from "@/i18n";

/** Returns a function that hands over to another app, and tells the user if the phone has none for it. */
export function useLinkOpener(): (open: (links: Links) => Promise<boolean>) => Promise<void> {
  const { links } = useServices();
  const showMessage = useSnackbar();
  return async (open) => {
    if (!(await open(links))) showMessage(t("common.noAppForLink"));
  };
}
