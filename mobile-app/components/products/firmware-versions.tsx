import type { Product } from "@leeway/contract/products";
import type { ReactElement } from "react";
import { ListGroup, ListRow, SectionLabel } from "@/design-system";
import { t } from "@/i18n";

interface FirmwareVersionsProps {
  outboard: Product;
  onCheck(): void;
}

function describeVersion(version: string | null): string {
  return version ? t("products.firmware.version", { version }) : t("products.firmware.unknownVersion");
}

export function FirmwareVersions({ outboard, onCheck }: FirmwareVersionsProps): ReactElement {
  return (
    <>
      <SectionLabel>{t("products.firmware.title")}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="memory"
          title={t("products.firmware.control")}
          subtitle={describeVersion(outboard.controlFw)}
        />
        <ListRow
          icon="bluetooth"
          title={t("products.firmware.module")}
          subtitle={describeVersion(outboard.moduleFw)}
        />
        <ListRow
          icon="system-update-alt"
          tone="water"
          title={t("products.firmware.check")}
          onPress={onCheck}
        />
      </ListGroup>
    </>
  );
}
