import type { Product } from "@leeway/contract/products";
import type { ReactElement } from "react";
import { Circle, Ellipse, Path, Rect } from "react-native-svg";
import { ModuleIllustration } from "@/components/illustrations/module-illustration";
import { Hills, Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

function OutboardIllustration(): ReactElement {
  const { foreground, water, energy, highlight } = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Circle cx={62} cy={48} r={24} fill={highlight} />
      <Hills level={119} />
      <Water level={118} />
      <Path d="M222 88h138v58H232z" fill={foreground} />
      <Path d="M198 76h34v24h-10V88h-24z" fill={water.accent} />
      <Path d="M210 54l62-8" stroke={foreground} strokeWidth={9} strokeLinecap="round" />
      <Path d="M180 66h20l-3 88-8 30h-12l5-30z" fill={water.accent} />
      <Path
        d="M166 24h34a18 18 0 0 1 18 18v20a10 10 0 0 1-10 10h-44a14 14 0 0 1-14-14V40a16 16 0 0 1 16-16z"
        fill={water.accent}
      />
      <Path d="M166 50h26" stroke={energy.fill} strokeWidth={6} strokeLinecap="round" />
      <Rect x={158} y={144} width={56} height={22} rx={11} fill={water.accent} />
      <Ellipse cx={150} cy={155} rx={5.5} ry={23} fill={foreground} />
    </IllustrationFrame>
  );
}

function BatteryIllustration(): ReactElement {
  const { foreground, energy, highlight } = useColors();
  return (
    <IllustrationFrame tone="energy">
      <Circle cx={180} cy={100} r={112} fill={highlight} opacity={0.45} />
      <Path
        d="M150 60V46a8 8 0 0 1 8-8h44a8 8 0 0 1 8 8v14"
        fill="none"
        stroke={energy.accent}
        strokeWidth={9}
      />
      <Rect x={104} y={56} width={152} height={100} rx={20} fill={foreground} />
      <Path d="M187 72l-27 40h18l-5 28 27-40h-18z" fill={energy.fill} />
    </IllustrationFrame>
  );
}

export function ProductIllustration({ kind }: Pick<Product, "kind">): ReactElement {
  if (kind === "outboard") return <OutboardIllustration />;
  return kind === "battery" ? <BatteryIllustration /> : <ModuleIllustration />;
}
