import { emailSchema } from "@leeway/contract/auth";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { describeError } from "@/components/common/describe-error";
import { WelcomeHeader } from "@/components/sign-in/welcome-header";
import { useStores } from "@/composition/app-context";
import { ActionButton, ScreenLayout, SPACE, TextField } from "@/design-system";
import { parseUserInput } from "@/domain/user-input-error";
import { t } from "@/i18n";
import { PasskeyButton } from "@/screens/sign-in/passkey-button";
import { SkipButtons } from "@/screens/sign-in/skip-buttons";
import { WelcomeMessage } from "@/screens/sign-in/welcome-message";

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const { session } = useStores();
  const sessionState = useStore(session);
  const [emailText, setEmailText] = useState(sessionState.status === "expired" ? sessionState.email : "");

  const codeRequest = useMutation({
    async mutationFn() {
      const email = parseUserInput(emailSchema, emailText);
      await session.requestCode(email);
      navigation.navigate("Code", { email });
    },
  });

  function requestCode(): void {
    // The keyboard's send key stays enabled, and each request uses one of the address's hourly codes.
    if (!codeRequest.isPending) codeRequest.mutate();
  }

  function changeEmail(text: string): void {
    setEmailText(text);
    codeRequest.reset();
  }

  return (
    <ScreenLayout>
      <WelcomeHeader>
        <WelcomeMessage />
      </WelcomeHeader>
      <View style={styles.form}>
        <TextField
          label={t("signIn.emailLabel")}
          placeholder={t("signIn.emailPlaceholder")}
          value={emailText}
          error={codeRequest.error && describeError(codeRequest.error)}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={changeEmail}
          onSubmitEditing={requestCode}
        />
        <ActionButton label={t("signIn.sendCode")} isBusy={codeRequest.isPending} onPress={requestCode} />
        <PasskeyButton />
        <SkipButtons />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ form: { marginTop: "auto", gap: SPACE.gap } });
