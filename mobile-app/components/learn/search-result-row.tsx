import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { AppText, FONTS, Icon, SPACE, Touchable, useColors } from "@/design-system";
import type { SearchResult } from "@/domain/learn/search";

interface SearchResultRowProps {
  result: SearchResult;
  onPress(): void;
}

export function SearchResultRow({ result, onPress }: SearchResultRowProps): ReactElement {
  const colors = useColors();
  const matchStyle = { fontFamily: FONTS.bold, color: colors.foreground };
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.texts}>
        {result.link.anchor && <AppText variant="label">{result.articleTitle}</AppText>}
        <AppText variant="rowTitle">{result.title}</AppText>
        <AppText variant="secondary">
          {result.excerpt.map(({ text, isMatch }, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: Words repeat, and hold no state.
            <Text key={index} style={isMatch && matchStyle}>{`${text} `}</Text>
          ))}
        </AppText>
      </View>
      <Icon name="chevron-right" size={24} color={colors.foregroundTertiary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s, padding: SPACE.card },
  texts: { flex: 1, gap: 2 },
});
