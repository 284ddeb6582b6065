import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@leeway/contract/auth";
import type { StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { describeError } from "@/components/common/describe-error";
import { StackPage } from "@/components/common/page";
import { useNow } from "@/components/common/use-now";
import { useStores } from "@/composition/app-context";
import { ActionButton, AppText, CodeField, useColors, useSnackbar } from "@/design-system";
import { t } from "@/i18n";

const RESEND_DELAY_S = 30;

export function CodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { session } = useStores();
  const colors = useColors();
  const showMessage = useSnackbar();
  const [code, setCode] = useState("");
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedS = Math.max(0, Math.floor((useNow(1_000) - sentAtMs) / 1000));
  const secondCount = RESEND_DELAY_S - elapsedS;

  const verification = useMutation({ mutationFn: (digits: string) => session.verifyCode(email, digits) });
  const resending = useMutation({
    mutationFn: () => session.requestCode(email),
    onSuccess() {
      setSentAtMs(Date.now());
      changeCode("");
      showMessage(t("signIn.code.resent"));
    },
  });

  function changeCode(digits: string): void {
    if (verification.isPending) return;
    setCode(digits);
    verification.reset();
    resending.reset();
    if (digits.length === CODE_LENGTH && digits !== code) verification.mutate(digits);
  }

  const error = resending.error ?? verification.error;
  return (
    <StackPage
      title={t("signIn.code.title")}
      footer={
        <ActionButton
          label={t("signIn.code.submit")}
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <AppText color={colors.foregroundSecondary}>{t("signIn.code.introduction", { email })}</AppText>
      <CodeField
        label={t("signIn.code.label")}
        digitCount={CODE_LENGTH}
        value={code}
        hint={t("signIn.code.hint", { minuteCount: CODE_LIFETIME_MINUTES })}
        error={error && describeError(error)}
        autoComplete="one-time-code"
        autoFocus
        onChange={changeCode}
      />
      <ActionButton
        label={secondCount > 0 ? t("signIn.code.resendIn", { secondCount }) : t("signIn.code.resend")}
        variant="plain"
        isDisabled={secondCount > 0}
        isBusy={resending.isPending}
        onPress={resending.mutate}
      />
    </StackPage>
  );
}
