import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Notice, SPACE } from "@/design-system";
import type { DownloadStatus } from "@/domain/learn/library";
import { t } from "@/i18n";

interface CopyNoticeProps {
  status: DownloadStatus;
  onUpdate(): void;
}

/** Tells the reader when the copy on screen is outdated or incomplete. It does not scroll, so keep it short. */
export function CopyNotice({ status, onUpdate }: CopyNoticeProps): ReactElement | null {
  if (status !== "updateAvailable" && status !== "needsConnection") return null;
  const title = t(`learn.status.${status}`);
  return (
    <View style={styles.notice}>
      {status === "updateAvailable" ? (
        <Notice
          tone="water"
          icon="update"
          title={title}
          action={{ label: t("learn.article.update"), onPress: onUpdate }}
        />
      ) : (
        <Notice tone="warning" icon="cloud-off" title={title} detail={t("learn.article.offlineDetail")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: SPACE.margin, marginBottom: SPACE.gap } });
