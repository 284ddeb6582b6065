import { SERVICE_INTERVALS, type ServiceInterval } from "@leeway/contract/service-schedule";
import type { ReactElement } from "react";
import { useFormatter } from "@/components/common/formatter-context";
import { LevelCard, ListGroup, ListRow, SectionLabel } from "@/design-system";
import { getNextService } from "@/domain/products/next-service";
import { t } from "@/i18n";

/** From this many engine hours before a service, the card is amber. */
const DUE_SOON_HOURS = 10;

interface ServiceSummaryProps {
  /** Null until the outboard has reported them to this phone. */
  engineHours: number | null;
  onOpenManual(location: ServiceInterval["manual"]): void;
}

export function ServiceSummary({ engineHours, onOpenManual }: ServiceSummaryProps): ReactElement {
  const { formatEngineHours } = useFormatter();
  const label = <SectionLabel>{t("products.service.title")}</SectionLabel>;
  if (engineHours === null) {
    return (
      <>
        {label}
        <ListGroup>
          <ListRow
            icon="build"
            tone="warning"
            title={t("products.service.schedule")}
            subtitle={t("products.service.unknownHours")}
            onPress={() => onOpenManual(SERVICE_INTERVALS[0].manual)}
          />
        </ListGroup>
      </>
    );
  }

  const { service, dueAtHours, remainingHours, remainingRatio } = getNextService(engineHours);
  return (
    <>
      {label}
      <LevelCard
        size="large"
        label={t("products.service.remaining")}
        ratio={remainingRatio}
        tone={remainingHours <= DUE_SOON_HOURS ? "warning" : "energy"}
        {...formatEngineHours(remainingHours)}
      />
      <ListGroup>
        <ListRow
          icon="timer"
          title={t("products.service.engineHours")}
          subtitle={formatEngineHours(engineHours).text}
        />
        <ListRow
          icon="build"
          tone="warning"
          title={t("products.service.due", { name: service.name, dueAtHours })}
          subtitle={t("products.service.calendarLimit", { intervalMonths: service.intervalMonths })}
          onPress={() => onOpenManual(service.manual)}
        />
      </ListGroup>
    </>
  );
}
