import type { Dealer } from "@leeway/contract/dealers";
import type { ReactElement } from "react";
import { useLinkOpener } from "@/composition/use-link-opener";
import { ListGroup, ListRow } from "@/design-system";
import type { Links } from "@/domain/ports/links";
import { t } from "@/i18n";

interface DealerContactListProps {
  dealer: Dealer;
  /** Called before the other app opens. */
  onContact?(): void;
}

export function DealerContactList({ dealer, onContact }: DealerContactListProps): ReactElement {
  const openLink = useLinkOpener();
  const { phone, email } = dealer;

  function contactDealer(open: (links: Links) => Promise<boolean>): void {
    onContact?.();
    void openLink(open);
  }

  return (
    <ListGroup>
      {phone !== "" && (
        <ListRow
          title={t("dealers.call")}
          subtitle={phone}
          icon="call"
          tone="energy"
          onPress={() => contactDealer((links) => links.openDialer(phone))}
        />
      )}
      {email !== "" && (
        <ListRow
          title={t("dealers.email")}
          // Zero-width spaces let a long address wrap between its parts.
          subtitle={email.replace(/[@.]/g, "\u200B$&")}
          icon="mail"
          tone="water"
          onPress={() =>
            contactDealer((links) => links.openEmail({ address: email, subject: t("dealers.emailSubject") }))
          }
        />
      )}
      <ListRow
        title={t("dealers.directions")}
        subtitle={t("dealers.directionsHint")}
        icon="directions"
        tone="warning"
        onPress={() => contactDealer((links) => links.openDirections(dealer))}
      />
    </ListGroup>
  );
}
