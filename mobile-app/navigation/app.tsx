import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { CrashPage } from "@/components/common/crash-page";
import { FormatterContext } from "@/components/common/formatter-context";
import { AppContext, type AppDependencies } from "@/composition/app-context";
import { ColorThemeContext, FONT_ASSETS, SnackbarHost } from "@/design-system";
import { createFormatter } from "@/domain/units/formatter";
import { RootNavigation } from "@/navigation/root-navigation";
import { useThemeName } from "@/navigation/use-theme-name";

type HydrationStatus = "pending" | "done" | "failed";

function useHydrationStatus(hydration: Promise<void>): HydrationStatus {
  const [status, setStatus] = useState<HydrationStatus>("pending");
  useEffect(() => {
    hydration.then(
      () => setStatus("done"),
      () => setStatus("failed"),
    );
  }, [hydration]);
  return status;
}

export function App({ services, stores }: AppDependencies): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const hydrationStatus = useHydrationStatus(stores.hydration);
  const themeName = useThemeName(stores.theme);
  const units = useStore(stores.account, (account) => account.units);
  const formatter = useMemo(() => createFormatter(units, services.region.uses24HourClock), [units, services]);
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);

  // The splash stays until the stored theme is known, so that nothing flashes white at night.
  const isReady = hydrationStatus !== "pending" && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ColorThemeContext value={themeName}>
            <StatusBar style={themeName === "day" ? "dark" : "light"} hidden={themeName === "night"} />
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => <CrashPage onRetry={resetErrorBoundary} />}
            >
              <AppContext value={dependencies}>
                <QueryClientProvider client={stores.queryClient}>
                  <FormatterContext value={formatter}>
                    <SnackbarHost>
                      {hydrationStatus === "done" ? <RootNavigation /> : <CrashPage />}
                    </SnackbarHost>
                  </FormatterContext>
                </QueryClientProvider>
              </AppContext>
            </ErrorBoundary>
          </ColorThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
