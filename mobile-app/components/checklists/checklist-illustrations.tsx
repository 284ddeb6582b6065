import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { Boat, Hills, Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

const CLIPBOARD_LINE_OFFSETS = [36, 66, 96];

function Tick({ transform }: { transform?: string }): ReactElement {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Circle r={10} fill={colors.energy.accent} />
      <Path
        d="M-4.5 0l3 3 6-6"
        fill="none"
        stroke={colors.card}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function Clipboard({ transform, isChecked }: { transform: string; isChecked: boolean }): ReactElement {
  const { card, foreground, foregroundTertiary } = useColors();
  return (
    <G transform={transform}>
      <Rect width={104} height={124} rx={14} fill={card} stroke={foreground} strokeWidth={5} />
      <Rect x={30} y={-9} width={44} height={20} rx={8} fill={foreground} />
      {CLIPBOARD_LINE_OFFSETS.map((y) => (
        <G key={y} transform={`translate(26 ${y})`}>
          {isChecked ? <Tick /> : <Circle r={8} fill="none" stroke={foregroundTertiary} strokeWidth={3} />}
          <Path d="M20 0h38" stroke={foregroundTertiary} strokeWidth={5} strokeLinecap="round" />
        </G>
      ))}
    </G>
  );
}

export function BlankListIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Circle cx={56} cy={52} r={24} fill={colors.highlight} />
      <Water level={140} />
      <Clipboard transform="translate(118 40) rotate(-5)" isChecked={false} />
      <G transform="translate(276 44) rotate(24)">
        <Rect width={18} height={84} rx={5} fill={colors.water.accent} />
        <Path d="M0 88h18l-9 20z" fill={colors.foreground} />
      </G>
    </IllustrationFrame>
  );
}

export function CompletedListIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Circle cx={192} cy={70} r={20} fill={colors.highlight} />
      <Hills level={124} />
      <Water level={124} />
      <Boat transform="translate(52 130) scale(0.8)" />
      <Clipboard transform="translate(232 30) rotate(5)" isChecked />
    </IllustrationFrame>
  );
}

export function CalendarIllustration(): ReactElement {
  const { card, foreground, foregroundTertiary, highlight } = useColors();
  return (
    <IllustrationFrame tone="energy">
      <Circle cx={298} cy={50} r={24} fill={highlight} />
      <Water level={140} />
      <Rect x={115} y={40} width={130} height={116} rx={14} fill={card} stroke={foreground} strokeWidth={5} />
      <Path d="M115 72V54q0-14 14-14h102q14 0 14 14v18z" fill={foreground} />
      <Path d="M146 30v12M214 30v12" stroke={foreground} strokeWidth={8} strokeLinecap="round" />
      <Path
        d="M140 96h10M175 96h10M210 96h10M140 128h10M175 128h10"
        stroke={foregroundTertiary}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Tick transform="translate(215 128) scale(1.5)" />
    </IllustrationFrame>
  );
}
