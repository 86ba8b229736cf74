import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const TAG_PATH =
  'M-362-42L-212-192Q-194-210-168-210H268A60 60 0 0 1 328-150V150A60 60 0 0 1 268 210H-168Q-194 210-212 192L-362 42A60 60 0 0 1-362-42Z';
const HOLE_PATH = 'M-290 0A44 44 0 1 0-202 0A44 44 0 1 0-290 0Z';
const SPANNER_PATH =
  'M-124-38A106 106 0 0 1 74-38H226A38 38 0 0 1 226 38H74A106 106 0 0 1-124 38H-40A38 38 0 0 0-40-38Z';

/** The drawing in assets/icon/icon.svg, whose colours ignore the theme. */
export function AppLogo({ size = 76 }: { size?: number }) {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0.3} y1={0} x2={0.7} y2={1}>
          <Stop offset={0} stopColor="#3D83F7" />
          <Stop offset={1} stopColor="#1A54C8" />
        </LinearGradient>
      </Defs>
      <Rect width={1024} height={1024} rx={230} fill={`url(#${gradientId})`} />
      <Path
        d={TAG_PATH + HOLE_PATH + SPANNER_PATH}
        fill="#FFFFFF"
        fillRule="evenodd"
        transform="translate(479 479) rotate(45)"
      />
    </Svg>
  );
}
