import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { StackPage } from "@/components/common/page";
import { BoatIllustration } from "@/components/illustrations/boat-illustration";
import { useStores } from "@/composition/app-context";
import {
  ActionButton,
  AppText,
  ButtonRow,
  EmptyState,
  FieldMessage,
  SPACE,
  Surface,
  useColors,
} from "@/design-system";
import { t } from "@/i18n";
import { listRefusedEntries, type OutboxEntry } from "@/stores/sync/outbox";

export function UnsyncedChangesScreen(): ReactElement {
  const navigation = useNavigation();
  const { sync } = useStores();
  const colors = useColors();
  const entries = listRefusedEntries(useStore(sync.outbox));
  const [entryToDiscard, setEntryToDiscard] = useState<OutboxEntry | null>(null);

  return (
    <StackPage title={t("sync.review.title")}>
      {entries.length === 0 ? (
        <EmptyState
          illustration={<BoatIllustration />}
          title={t("sync.review.emptyTitle")}
          message={t("sync.review.emptyMessage")}
          action={{ label: t("common.close"), onPress: navigation.goBack }}
        />
      ) : (
        <AppText color={colors.foregroundSecondary}>{t("sync.review.introduction")}</AppText>
      )}
      {entries.map((entry) => (
        <Surface key={entry.id} style={styles.entry}>
          <AppText variant="subheading">{entry.label}</AppText>
          <FieldMessage error={entry.refusalMessage} />
          <ButtonRow>
            <ActionButton
              label={t("sync.review.discard")}
              variant="tonal"
              onPress={() => setEntryToDiscard(entry)}
            />
            <ActionButton
              label={t("common.retry")}
              variant="tonal"
              onPress={() => sync.retryRefused(entry)}
            />
          </ButtonRow>
        </Surface>
      ))}
      {entryToDiscard && (
        <ConfirmationSheet
          title={t("sync.review.discardTitle")}
          message={t("sync.review.discardMessage", { label: entryToDiscard.label })}
          confirmLabel={t("sync.review.discard")}
          isDestructive
          onConfirm={() => sync.discardRefused(entryToDiscard)}
          onClose={() => setEntryToDiscard(null)}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({ entry: { gap: SPACE.s } });
