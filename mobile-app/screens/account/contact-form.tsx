import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { ChoiceField } from "@/components/account/choice-field";
import { buildProductChoices, buildTopicChoices } from "@/components/account/contact-choices";
import { FailureNotice } from "@/components/account/failure-notice";
import { StackPage } from "@/components/common/page";
import { useStores } from "@/composition/app-context";
import { ActionButton, playLightHaptic, TextField } from "@/design-system";
import { UserInputError } from "@/domain/user-input-error";
import { t } from "@/i18n";
import type { ContactDraft } from "@/stores/owner/contact-store";
import { listProducts } from "@/stores/product-store";

export function ContactForm({ email, onSent }: { email: string; onSent(): void }): ReactElement {
  const { contact, products } = useStores();
  const draft = useStore(contact);
  const ownProducts = listProducts(useStore(products));
  const sending = useMutation({
    mutationFn: contact.send,
    onMutate: () => Keyboard.dismiss(),
    onSuccess() {
      playLightHaptic();
      onSent();
    },
  });

  function editDraft(changes: Partial<ContactDraft>): void {
    if (sending.isPending) return;
    contact.edit(changes);
    sending.reset();
  }

  const inputError = sending.error instanceof UserInputError ? sending.error : null;
  const footer = (
    <>
      {sending.error && !inputError && (
        <FailureNotice title={t("account.contact.failed")} error={sending.error} />
      )}
      <ActionButton label={t("account.contact.send")} isBusy={sending.isPending} onPress={sending.mutate} />
    </>
  );
  return (
    <StackPage title={t("account.contact.title")} footer={footer}>
      <ChoiceField
        label={t("account.contact.topic")}
        choices={buildTopicChoices()}
        value={draft.topic}
        onChange={(topic) => editDraft({ topic })}
      />
      {ownProducts.length > 0 && (
        <ChoiceField
          label={t("account.contact.product")}
          choices={buildProductChoices(ownProducts)}
          value={draft.productId}
          onChange={(productId) => editDraft({ productId })}
        />
      )}
      <TextField
        lineCount={6}
        label={t("account.contact.messageLabel")}
        placeholder={t("account.contact.messagePlaceholder")}
        hint={t("account.contact.messageHint", { email })}
        error={inputError?.message}
        value={draft.message}
        readOnly={sending.isPending}
        onChangeText={(message) => editDraft({ message })}
      />
    </StackPage>
  );
}
