import { useFonts } from "expo-font";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { FONT_ASSETS, Icon, THEMES } from "@/design-system";
import { App } from "@/navigation/app";
import { ControlPanel } from "../control-panel/control-panel";
import { PANEL_WIDTH, WIDE_WINDOW_WIDTH } from "./page-styles";
import type { Preview } from "./preview";

/** The app, with the control panel beside it in a wide window and in a drawer otherwise. */
export function PreviewFrame({ preview }: { preview: Preview }): ReactElement {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH && preview.phone !== null;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  return (
    <View style={styles.frame}>
      <View style={styles.app}>
        <App services={preview.services} stores={preview.stores} />
      </View>
      {areFontsLoaded && (isWide || isDrawerOpen) && (
        <View style={[styles.panel, isWide ? styles.besideApp : styles.drawer]}>
          <ControlPanel preview={preview} />
        </View>
      )}
      {areFontsLoaded && !isWide && (
        <Pressable
          testID="control-panel-handle"
          role="button"
          aria-label="Control panel"
          hitSlop={12}
          onPress={() => setIsDrawerOpen(!isDrawerOpen)}
          style={styles.handle}
        >
          <Icon name={isDrawerOpen ? "chevron-right" : "tune"} size={14} color={THEMES.day.card} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  app: { flex: 1, overflow: "hidden" },
  panel: {
    position: "absolute",
    top: 0,
    bottom: 0,
    overflow: "hidden",
    backgroundColor: THEMES.day.background,
  },
  besideApp: { left: "100%", width: PANEL_WIDTH, marginLeft: 24, borderRadius: 22 },
  drawer: { right: 0, width: "88%", paddingTop: 40, boxShadow: "0 0 40px #0008" },
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: 16,
    height: 56,
    justifyContent: "center",
    alignItems: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: THEMES.day.water.accent,
  },
});
