import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { FirmwareVersions } from "@/components/products/firmware-versions";
import { ServiceSummary } from "@/components/products/service-summary";
import { useStores } from "@/composition/app-context";
import { BoatCurveSection } from "@/screens/outings/boat-curve-section";
import { ConnectionSection } from "@/screens/products/connection-section";

export function OutboardSections({ outboard }: { outboard: Product }): ReactElement {
  const navigation = useNavigation();
  const { lastReadings } = useStores().telemetry;
  const productId = outboard.id;
  const engineHours = useStore(lastReadings, (readings) => readings.get(productId)?.engineHours ?? null);
  return (
    <>
      <ConnectionSection outboard={outboard} />
      <FirmwareVersions
        outboard={outboard}
        onCheck={() => navigation.navigate("FirmwareUpdate", { productId })}
      />
      <ServiceSummary
        engineHours={engineHours}
        onOpenManual={(location) => navigation.navigate("Article", location)}
      />
      <BoatCurveSection productId={productId} />
    </>
  );
}
