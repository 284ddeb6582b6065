import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { describePrecondition } from "@/components/firmware/describe-precondition";
import { type GlyphName, Icon, ListGroup, ListRow, useColors } from "@/design-system";
import type { Precondition, PreconditionName } from "@/domain/firmware/preconditions";
import { t } from "@/i18n";

const ICONS: Record<PreconditionName, GlyphName> = {
  connection: "link",
  outboardBattery: "battery-charging-full",
  throttle: "speed",
  phoneBattery: "smartphone",
};

function StatusIcon({ status }: Pick<Precondition, "status">): ReactElement {
  const colors = useColors();
  const icons = {
    met: { name: "check-circle", color: colors.energy.accent },
    unmet: { name: "error", color: colors.warning.accent },
    unknown: { name: "help-outline", color: colors.foregroundTertiary },
  } as const;
  return (
    <View role="img" aria-label={t(`firmware.preconditions.statuses.${status}`)}>
      <Icon size={24} {...icons[status]} />
    </View>
  );
}

export function PreconditionList({
  preconditions,
}: {
  preconditions: readonly Precondition[];
}): ReactElement {
  const formatter = useFormatter();
  return (
    <ListGroup>
      {preconditions.map((precondition) => (
        <ListRow
          key={precondition.name}
          icon={ICONS[precondition.name]}
          tone={precondition.status === "unmet" ? "warning" : "neutral"}
          trailing={<StatusIcon status={precondition.status} />}
          {...describePrecondition(precondition, formatter)}
        />
      ))}
    </ListGroup>
  );
}
