import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { useStores } from "@/composition/app-context";
import { Icon, ListGroup, ListRow } from "@/design-system";
import { t } from "@/i18n";

export function IdentityCard({ email }: { email: string }): ReactElement {
  const { account } = useStores();
  const displayName = useStore(account, (settings) => settings.displayName);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="person"
          tone="energy"
          title={displayName || t("profile.addName")}
          subtitle={email}
          trailing={<Icon name="edit" size={20} />}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        <TextPromptSheet
          title={t("profile.nameTitle")}
          label={t("profile.nameLabel")}
          initialValue={displayName}
          onSubmit={(name) => account.update({ displayName: name })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
