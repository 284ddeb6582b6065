import type { ReactElement } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";
import { useColors } from "@/design-system";

/** Fills the view box below `level`. */
export function Water({ level }: { level: number }): ReactElement {
  const colors = useColors();
  return (
    <G transform={`translate(0 ${level})`}>
      <Rect width={360} height={190} fill={colors.water.fill} />
      <Path
        d="M18 22h34M34 36h28M262 20h62M150 42h76M292 36h44"
        stroke={colors.highlight}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </G>
  );
}

export function Hills({ level }: { level: number }): ReactElement {
  return (
    <Path
      transform={`translate(0 ${level})`}
      d="M-10 0V-12L44-46l44 28 56-48 92 66z"
      fill={useColors().energy.fill}
    />
  );
}

/** A boat with its outboard, 190 wide. The origin is the stern at the waterline. */
export function Boat({ transform }: { transform: string }): ReactElement {
  const { foreground, water } = useColors();
  return (
    <G transform={transform}>
      <Path
        d="M70-16l11-21h17l14 21"
        fill="none"
        stroke={foreground}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M0-16h172c-10 22-28 34-54 34H7z" fill={foreground} />
      <Rect x={-29} y={-38} width={32} height={24} rx={8} fill={water.accent} />
      <Rect x={-17} y={-18} width={8} height={46} fill={water.accent} />
      <Rect x={-27} y={24} width={29} height={11} rx={5.5} fill={water.accent} />
      <Ellipse cx={-32} cy={29.5} rx={3.2} ry={12} fill={water.accent} />
    </G>
  );
}
