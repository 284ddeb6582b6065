import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { describeError } from "@/components/common/describe-error";
import { useFormatter } from "@/components/common/formatter-context";
import { Sheet } from "@/components/common/sheet";
import { formatCoordinate } from "@/components/location/format-coordinate";
import { useServices, useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { useLinkOpener } from "@/composition/use-link-opener";
import {
  ActionButton,
  AppText,
  ButtonRow,
  ListGroup,
  ListRow,
  SectionLabel,
  SPACE,
  Surface,
  useColors,
  useSnackbar,
} from "@/design-system";
import type { Position } from "@/domain/geo/position";
import { t } from "@/i18n";

/** The phone's region setting does not tell which country's waters the boat is in, so the owner chooses. */
const EMERGENCY_NUMBERS = ["112", "911"];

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
      <SectionLabel>{t("returnAdvice.help.emergency")}</SectionLabel>
      <ButtonRow>
        {EMERGENCY_NUMBERS.map((number) => (
          <ActionButton
            key={number}
            variant="danger"
            icon="call"
            label={t("returnAdvice.help.call", { number })}
            onPress={() => openLink((links) => links.openDialer(number))}
          />
        ))}
      </ButtonRow>
      <ListGroup>
        <ListRow icon="public" {...t("returnAdvice.help.phone", { returnObjects: true })} />
        <ListRow icon="cell-tower" {...t("returnAdvice.help.radio", { returnObjects: true })} />
        <ListRow icon="emoji-people" {...t("returnAdvice.help.signal", { returnObjects: true })} />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: SPACE.xs, marginBottom: SPACE.s },
  position: { gap: SPACE.xs },
});
