import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { MessageIllustration } from "@/components/account/message-illustration";
import { StackPage } from "@/components/common/page";
import { AccountIllustration } from "@/components/illustrations/account-illustration";
import { EmptyState } from "@/design-system";
import { t } from "@/i18n";
import { ContactForm } from "@/screens/account/contact-form";
import { useAccountEmail } from "@/screens/account/use-account-email";

export function ContactScreen(): ReactElement {
  const navigation = useNavigation();
  const email = useAccountEmail();
  const [isSent, setIsSent] = useState(false);

  if (email === null) {
    return (
      <StackPage title={t("account.contact.title")}>
        <EmptyState
          illustration={<AccountIllustration />}
          title={t("account.contact.guest.title")}
          message={t("account.contact.guest.message")}
          action={{ label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") }}
        />
      </StackPage>
    );
  }
  if (!isSent) return <ContactForm email={email} onSent={() => setIsSent(true)} />;
  return (
    <StackPage title={t("account.contact.title")}>
      <EmptyState
        illustration={<MessageIllustration />}
        title={t("account.contact.sent.title")}
        message={t("account.contact.sent.message", { email })}
        action={{ label: t("account.contact.sent.action"), onPress: navigation.goBack }}
      />
    </StackPage>
  );
}
