import type { Passkey } from "@leeway/contract/passkeys";
import { type UseMutationResult, type UseQueryResult, useMutation, useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";
import { useStores } from "@/composition/app-context";
import { playLightHaptic, useSnackbar } from "@/design-system";
import { t } from "@/i18n";

const QUERY_KEY = ["passkeys"];

export function usePasskeyList(): UseQueryResult<Passkey[]> {
  const { passkeys } = useStores();
  return useQuery({ queryKey: QUERY_KEY, queryFn: passkeys.list, staleTime: 0 });
}

export function usePasskeyCreation(): UseMutationResult<Passkey | null, Error, void> {
  const { passkeys, queryClient } = useStores();
  const showMessage = useSnackbar();
  const name = Platform.select({
    ios: t("account.passkeys.iosName"),
    android: t("account.passkeys.androidName"),
  });
  return useMutation({
    mutationFn: () => passkeys.create(name),
    onSuccess(passkey) {
      if (!passkey) return;
      playLightHaptic();
      showMessage(t("account.passkeys.created"));
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

export function usePasskeyRemoval(): UseMutationResult<void, Error, string> {
  const { passkeys, queryClient } = useStores();
  const showMessage = useSnackbar();
  return useMutation({
    mutationFn: passkeys.remove,
    onSuccess: () => showMessage(t("account.passkeys.remove.done")),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
