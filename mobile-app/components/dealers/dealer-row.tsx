import type { NearbyDealer } from "@leeway/contract/dealers";
import type { ReactElement } from "react";
import { useFormatter } from "@/components/common/formatter-context";
import { AppText, ListRow, useWindowSizeClass } from "@/design-system";
import { t } from "@/i18n";

interface DealerRowProps {
  dealer: NearbyDealer;
  isPreferred: boolean;
  onPress(): void;
}

export function DealerRow({ dealer, isPreferred, onPress }: DealerRowProps): ReactElement {
  const { formatDistance } = useFormatter();
  const { isNarrow, hasLargeText } = useWindowSizeClass();
  const icon = isPreferred ? "star" : "storefront";
  return (
    <ListRow
      title={dealer.name}
      subtitle={[isPreferred && t("dealers.preferredDealer"), dealer.address].filter(Boolean).join("\n")}
      icon={isNarrow || hasLargeText ? undefined : icon}
      tone={isPreferred ? "energy" : "water"}
      trailing={
        <AppText variant="tag" maxFontSizeMultiplier={1.4}>
          {formatDistance(dealer.distanceKm).text}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
