import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { describeError } from "@/components/common/describe-error";
import { useFormatter } from "@/components/common/formatter-context";
import { Sheet } from "@/components/common/sheet";
import { formatCoordinate } from "@/components/location/format-coordinate";
import { useServices, useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { useLinkOpener } from "@/composition/use-link-opener";
import { ActionButton, AppText, SPACE, Surface, useColors, useSnackbar } from "@/design-system";
import type { Position } from "@/domain/geo/position";
import { t } from "@/i18n";

/** Mobile networks route it to the local emergency service, also where that has another number. */
const EMERGENCY_NUMBER = "112";

export function HelpSheet({ onClose }: { onClose(): void }): ReactElement {
  const { sharing } = useServices();
  const colors = useColors();
  const formatter = useFormatter();
  const openLink = useLinkOpener();
  const showMessage = useSnackbar();
  const position = useFocusedStore(useStores().recording, ({ track }) => track.latest);

  function sharePosition(fix: Position): void {
    const text = t("returnAdvice.help.shareText", {
      time: formatter.formatTime(fix.timestampMs),
      position: formatCoordinate(fix),
    });
    sharing.shareText(text).catch((error) => showMessage(describeError(error)));
  }

  return (
    <Sheet title={t("returnAdvice.help.title")} onClose={onClose}>
      <AppText color={colors.foregroundSecondary} style={styles.message}>
        {t("returnAdvice.help.message")}
      </AppText>
      {position && (
        <Surface accessible style={styles.position}>
          <AppText variant="label">
            {t("returnAdvice.help.position", { time: formatter.formatTime(position.timestampMs) })}
          </AppText>
          <AppText selectable variant="subheading" role="none">
            {formatCoordinate(position)}
          </AppText>
        </Surface>
      )}
      {position && (
        <ActionButton
          variant="secondary"
          icon="send"
          label={t("returnAdvice.help.share")}
          onPress={() => sharePosition(position)}
        />
      )}
      <ActionButton
        variant="danger"
        icon="call"
        label={t("returnAdvice.help.call", { number: EMERGENCY_NUMBER })}
        onPress={() => openLink((links) => links.openDialer(EMERGENCY_NUMBER))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: SPACE.xs, marginBottom: SPACE.s },
  position: { gap: SPACE.xs },
});
