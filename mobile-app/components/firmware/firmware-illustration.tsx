import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

const VARIANTS = {
  upToDate: { tone: "energy", symbolPath: "M159 96l15 15 28-31" },
  locked: { tone: "water", symbolPath: "M162 91h36v26h-36zM169 91V82a11 11 0 0 1 22 0v9" },
} as const;

/** A microchip with a tick or a padlock. */
export function FirmwareIllustration({ variant }: { variant: keyof typeof VARIANTS }): ReactElement {
  const colors = useColors();
  const { tone, symbolPath } = VARIANTS[variant];
  const line = { fill: "none", strokeWidth: 7, strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <IllustrationFrame tone={tone}>
      <Path
        d="M106 71H78L54 47H20M106 95H36M106 119H78l-24 24H20M254 71h28l24-24h34M254 95h70M254 119h28l24 24h34"
        stroke={colors.highlight}
        {...line}
      />
      <Path
        d="M156 32v126M180 32v126M204 32v126M117 71h126M117 95h126M117 119h126"
        stroke={colors[tone].accent}
        {...line}
      />
      <Rect x={132} y={47} width={96} height={96} rx={20} fill={colors.foreground} />
      <Path d={symbolPath} stroke={colors.background} {...line} />
    </IllustrationFrame>
  );
}
