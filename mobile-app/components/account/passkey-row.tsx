import type { Passkey } from "@leeway/contract/passkeys";
import type { ReactElement } from "react";
import { useFormatter } from "@/components/common/formatter-context";
import { ListRow, RoundButton } from "@/design-system";
import { t } from "@/i18n";

interface PasskeyRowProps {
  passkey: Passkey;
  isRemoving: boolean;
  onRemove(): void;
}

export function PasskeyRow({ passkey, isRemoving, onRemove }: PasskeyRowProps): ReactElement {
  const { formatDate } = useFormatter();
  const { name, createdAt, lastUsedAt } = passkey;
  const date = formatDate(createdAt);
  const lastUse = lastUsedAt
    ? t("account.passkeys.lastUsedAt", { date: formatDate(lastUsedAt) })
    : t("account.passkeys.neverUsed");
  return (
    <ListRow
      icon="vpn-key"
      tone="water"
      title={name}
      subtitle={`${t("account.passkeys.createdAt", { date })}\n${lastUse}`}
      control={
        <RoundButton
          icon="delete-outline"
          variant="tonal"
          label={t("account.passkeys.remove.label", { name, date })}
          isDisabled={isRemoving}
          onPress={onRemove}
        />
      }
    />
  );
}
