import { CONTENT_IMAGE_SIZE } from "@leeway/contract/content";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { DownloadButton } from "@/components/learn/download-button";
import { AppText, MIN_TOUCH_SIZE, RADIUS, SPACE, Touchable, TYPOGRAPHY, useColors } from "@/design-system";
import type { ArticleSummary, LibraryEntry } from "@/domain/learn/library";
import { t } from "@/i18n";

const MAX_CARD_WIDTH = 366;

/** The margin, the gap and the part of the next card that shows that the row scrolls. */
const WIDTH_BESIDE_CARD = 64;

interface TutorialCarouselProps {
  entries: readonly LibraryEntry[];
  renderCover(summary: ArticleSummary): ReactNode;
  onOpen(articleId: string): void;
  onPressDownload(entry: LibraryEntry): void;
}

export function TutorialCarousel({
  entries,
  renderCover,
  onOpen,
  onPressDownload,
}: TutorialCarouselProps): ReactElement {
  const colors = useColors();
  const width = Math.min(useWindowDimensions().width - WIDTH_BESIDE_CARD, MAX_CARD_WIDTH);
  const coverHeight = (width * CONTENT_IMAGE_SIZE.height) / CONTENT_IMAGE_SIZE.width;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + SPACE.gap}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {entries.map((entry) => {
        const { id, title, readingMinutes } = entry.summary;
        return (
          <View key={id} style={[styles.card, { width, backgroundColor: colors.card }]}>
            <Touchable onPress={() => onOpen(id)} style={styles.link}>
              {renderCover(entry.summary)}
              <View style={styles.texts}>
                <AppText style={styles.title}>{title}</AppText>
                <AppText variant="secondary">
                  {t("learn.readingTime", { minutes: readingMinutes })} · {t(`learn.status.${entry.status}`)}
                </AppText>
              </View>
            </Touchable>
            <View style={[styles.control, { top: coverHeight }]}>
              <DownloadButton entry={entry} onPress={onPressDownload} />
            </View>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -SPACE.margin },
  cards: { gap: SPACE.gap, paddingHorizontal: SPACE.margin },
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
  link: { flexGrow: 1 },
  texts: {
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACE.card,
    paddingRight: MIN_TOUCH_SIZE + SPACE.s,
  },
  title: TYPOGRAPHY.button,
  control: {
    position: "absolute",
    right: SPACE.s,
    bottom: 0,
    justifyContent: "center",
    pointerEvents: "box-none",
  },
});
