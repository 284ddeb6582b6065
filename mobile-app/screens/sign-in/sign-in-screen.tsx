import { emailSchema } from "@leeway/contract/auth";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { describeError } from "@/components/common/describe-error";
import { WelcomeHeader } from "@/components/sign-in/welcome-header";
import { useStores } from "@/composition/app-context";
import { ActionButton, Notice, ScreenLayout, SPACE, TextField } from "@/design-system";
import { parseUserInput } from "@/domain/user-input-error";
import { t } from "@/i18n";
import { PasskeyButton } from "@/screens/sign-in/passkey-button";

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

  function changeEmail(text: string): void {
    setEmailText(text);
    codeRequest.reset();
  }

  return (
    <ScreenLayout>
      <WelcomeHeader />
      {sessionState.status === "expired" && (
        <Notice tone="warning" icon="lock-clock" {...t("signIn.expired", { returnObjects: true })} />
      )}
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
          onSubmitEditing={() => codeRequest.mutate()}
        />
        <ActionButton
          label={t("signIn.sendCode")}
          isBusy={codeRequest.isPending}
          onPress={codeRequest.mutate}
        />
        <PasskeyButton />
        {sessionState.status === "signedOut" ? (
          <ActionButton
            label={t("signIn.continueAsGuest")}
            variant="plain"
            onPress={session.continueAsGuest}
          />
        ) : (
          <ActionButton label={t("signIn.backToApp")} variant="plain" onPress={navigation.goBack} />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ form: { marginTop: "auto", gap: SPACE.gap } });
