import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FailureIllustration } from "@/components/illustrations/failure-illustration";
import { EmptyState, ScreenLayout } from "@/design-system";
import { t } from "@/i18n";

/** Without `onRetry`, the phone's storage could not be opened and only a restart can help. */
export function CrashPage({ onRetry }: { onRetry?(): void }): ReactElement {
  return (
    <ScreenLayout>
      <View style={styles.center}>
        <EmptyState
          illustration={<FailureIllustration />}
          title={t("common.crash.title")}
          message={t(onRetry ? "common.crash.message" : "common.crash.storageMessage")}
          action={onRetry && { label: t("common.crash.action"), onPress: onRetry }}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ center: { flex: 1, justifyContent: "center" } });
