import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { StackPage } from "@/components/common/page";
import { ModuleList } from "@/components/pairing/module-list";
import { ModuleNotFoundState } from "@/components/pairing/module-not-found-state";
import { OutboardSection } from "@/components/pairing/outboard-section";
import { ScanProblemState } from "@/components/pairing/scan-problem-state";
import { useServices, useStores } from "@/composition/app-context";
import { ActionButton, AppText, CodeField, playLightHaptic, useColors } from "@/design-system";
import { getLinkFailureReason } from "@/domain/module/link-error";
import type { DiscoveredModule } from "@/domain/ports/module-link";
import { t } from "@/i18n";
import { AddOutboardSheet } from "@/screens/pairing/add-outboard-sheet";
import { useModuleScan } from "@/screens/pairing/use-module-scan";
import { listOutboards } from "@/stores/product-store";

const PAIRING_CODE_LENGTH = 6;

function describePairingError(error: unknown): string {
  const reason = getLinkFailureReason(error);
  return t(`pairing.errors.${reason === "wrongCode" || reason === "pairingLocked" ? reason : "failed"}`);
}

/** While the button is disabled, its label names the first missing input. */
function getSubmitLabel(
  outboard: Product | undefined,
  module: DiscoveredModule | undefined,
  isCodeComplete: boolean,
): string {
  if (!outboard) return t("pairing.missing.outboard");
  if (!module) return t("pairing.missing.module");
  return isCodeComplete ? t("pairing.submit", { model: outboard.model }) : t("pairing.missing.code");
}

export function PairingForm({ initialProductId }: { initialProductId: string | undefined }): ReactElement {
  const navigation = useNavigation();
  const { links, notifier } = useServices();
  const { connection, products, pairings } = useStores();
  const colors = useColors();
  const scan = useModuleScan();
  const outboards = listOutboards(useStore(products));
  const pairedOutboards = useStore(pairings, (state) => state.pairedOutboards);
  const [productId, setProductId] = useState(initialProductId);
  const [module, setModule] = useState<DiscoveredModule>();
  const [code, setCode] = useState("");
  const [isAddingOutboard, setIsAddingOutboard] = useState(false);
  const outboard =
    outboards.find(({ id }) => id === productId) ??
    outboards.find((other) => !pairedOutboards.includes(other));

  const pairing = useMutation({
    mutationFn: (choice: { productId: string; module: DiscoveredModule }) =>
      connection.pair(choice.productId, choice.module, code),
    onSuccess() {
      playLightHaptic();
      navigation.navigate("Tabs", { screen: "Dashboard" }, { pop: true });
      void notifier.requestPermission(t("alarms.notificationChannel"));
    },
  });

  function changeCode(digits: string): void {
    setCode(digits);
    if (pairing.isError) pairing.reset();
  }

  function selectModule(selectedModule: DiscoveredModule): void {
    setModule(selectedModule);
    if (pairing.isError) pairing.reset();
  }

  // These two states replace the form, so they wait for an open sheet, which may hold typed text.
  if (scan.problem && !isAddingOutboard) {
    return (
      <StackPage title={t("pairing.title")}>
        <ScanProblemState
          problem={scan.problem}
          onRetry={scan.retry}
          onOpenSettings={links.openAppSettings}
        />
      </StackPage>
    );
  }
  if (scan.hasTimedOut && scan.modules.length === 0 && !isAddingOutboard) {
    return (
      <StackPage title={t("pairing.title")}>
        <ModuleNotFoundState onFindDealer={() => navigation.navigate("Dealers")} />
      </StackPage>
    );
  }

  const isCodeComplete = code.length === PAIRING_CODE_LENGTH;
  const choice = outboard && module && isCodeComplete ? { productId: outboard.id, module } : null;
  return (
    <StackPage
      title={t("pairing.title")}
      footer={
        <ActionButton
          label={getSubmitLabel(outboard, module, isCodeComplete)}
          isDisabled={!choice}
          isBusy={pairing.isPending}
          onPress={() => choice && pairing.mutate(choice)}
        />
      }
    >
      <AppText color={colors.foregroundSecondary}>{t("pairing.introduction")}</AppText>
      <OutboardSection
        outboards={outboards}
        selectedId={outboard?.id}
        onSelect={setProductId}
        onAdd={() => setIsAddingOutboard(true)}
      />
      <ModuleList modules={scan.modules} selectedBleId={module?.bleId} onSelect={selectModule} />
      <CodeField
        // Choosing a module remounts the field with the focus, which scrolls it into view.
        key={module?.bleId}
        autoFocus={module !== undefined}
        label={t("pairing.codeLabel")}
        hint={t("pairing.codeHint")}
        error={pairing.error && describePairingError(pairing.error)}
        digitCount={PAIRING_CODE_LENGTH}
        value={code}
        autoComplete="off"
        onChange={changeCode}
      />
      {isAddingOutboard && (
        <AddOutboardSheet onAdded={setProductId} onClose={() => setIsAddingOutboard(false)} />
      )}
    </StackPage>
  );
}
