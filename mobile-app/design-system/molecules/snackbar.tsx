import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/design-system/atoms/app-text";
import { useColors } from "@/design-system/theme/theme-context";
import { RADIUS, SPACE } from "@/design-system/tokens";
import { useAnnouncement } from "@/design-system/use-announcement";

const DISPLAY_DURATION_MS = 4_000;

/** Clears the tab bar or a footer button. */
const BOTTOM_OFFSET = 84;

type ShowMessage = (message: string) => void;

const SnackbarContext = createContext<ShowMessage>(() => {});

/** Returns the function that shows a short message over the current screen. */
export function useSnackbar(): ShowMessage {
  return use(SnackbarContext);
}

export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message !== null && (
        <View
          style={[
            styles.snackbar,
            { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: colors.primary },
          ]}
        >
          <AppText variant="rowTitle" color={colors.primaryForeground}>
            {message}
          </AppText>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: SPACE.margin,
    right: SPACE.margin,
    padding: SPACE.margin,
    borderRadius: RADIUS.control,
    pointerEvents: "none",
  },
});
