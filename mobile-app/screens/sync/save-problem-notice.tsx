import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { Notice, SPACE } from "@/design-system";
import { t } from "@/i18n";
import { listRefusedEntries } from "@/stores/sync/outbox";

/** Stays above the tab bar while the phone or the server has refused to save something. */
export function SaveProblemNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { writeQueue, sync } = useStores();
  const hasUnsavedChanges = useStore(writeQueue, (state) => state.hasUnsavedChanges);
  const refusedCount = useStore(sync.outbox, (outbox) => listRefusedEntries(outbox).length);
  if (!hasUnsavedChanges && refusedCount === 0) return null;

  return (
    <View style={styles.container}>
      {hasUnsavedChanges ? (
        <Notice
          tone="danger"
          icon="sd-card-alert"
          title={t("sync.storageFull.title")}
          detail={t("sync.storageFull.detail")}
          action={{ label: t("common.retry"), variant: "secondary", onPress: writeQueue.flush }}
        />
      ) : (
        <Notice
          tone="danger"
          icon="sync-problem"
          title={t("sync.refusedNotice.title", { count: refusedCount })}
          isCompact
          onPress={() => navigation.navigate("UnsyncedChanges")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.margin, paddingVertical: SPACE.s },
});
