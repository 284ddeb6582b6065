import type { ReactElement } from "react";
import { AppText, type GlyphName, Icon, ListGroup, ListRow, Pill, SectionLabel } from "@/design-system";
import type { FirmwareTarget } from "@/domain/ports/module-link";
import { MISSING_VALUE } from "@/domain/units/formatter";
import { t } from "@/i18n";

const ICONS: Record<FirmwareTarget, GlyphName> = { control: "memory", module: "bluetooth" };

export type VersionRow = { target: FirmwareTarget; installedVersion: string | null } & (
  | { status: "unchecked" | "upToDate" }
  | { status: "available" | "updating"; newVersion: string }
);

interface VersionListProps {
  model: string;
  rows: readonly VersionRow[];
  /** Makes the rows radio buttons. */
  selection?: { target: FirmwareTarget; onSelect(target: FirmwareTarget): void };
}

function describeVersions(row: VersionRow): string {
  const from = row.installedVersion ?? MISSING_VALUE;
  return "newVersion" in row ? t("firmware.versions.change", { from, to: row.newVersion }) : from;
}

function VersionStatus({ status }: Pick<VersionRow, "status">): ReactElement | null {
  if (status === "unchecked") return null;
  const label = t(`firmware.versions.${status}`);
  return status === "updating" ? (
    <Pill label={label} tone="water" />
  ) : (
    <AppText variant="secondary" maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  );
}

export function VersionList({ model, rows, selection }: VersionListProps): ReactElement {
  return (
    <>
      <SectionLabel>{t("firmware.versions.heading", { model })}</SectionLabel>
      <ListGroup>
        {rows.map((row) => {
          const { target, status } = row;
          const content = {
            icon: ICONS[target],
            title: t(`firmware.targets.${target}`),
            subtitle: describeVersions(row),
          };
          if (!selection)
            return <ListRow key={target} {...content} trailing={<VersionStatus status={status} />} />;
          const isSelected = target === selection.target;
          return (
            <ListRow
              key={target}
              {...content}
              isSelected={isSelected}
              // The default tick would read as "installed".
              trailing={
                <Icon name={isSelected ? "radio-button-checked" : "radio-button-unchecked"} size={24} />
              }
              onPress={() => selection.onSelect(target)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
