import Svg, { Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const FACING_NOSE_AND_MOUTH = 'M32 31v7h-2M26 44q6 4.5 12 0';

// Each path has the eyes, the nose and the mouth. The turned head also shows an ear.
const FEATURE_PATHS = {
  look: `M24 27v3M40 27v3${FACING_NOSE_AND_MOUTH}`,
  blink: `M19.5 28q4 4 8 0M36.5 28q4 4 8 0${FACING_NOSE_AND_MOUTH}`,
  turn: 'M33 27v3M46 27v3M40 31l3.5 7h-4M33 44q5 4 9.5 0M21 29q-6 3 0 8',
};

/** The face that the challenge `step` asks for. */
export function PoseDrawing({ step, size }) {
  const { fill, foreground } = useTheme().colors.tones.brand;
  return (
    <Svg
      aria-hidden
      viewBox="0 0 64 64"
      width={size}
      height={size}
      stroke={foreground}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Ellipse cx={32} cy={32} rx={22} ry={28} fill={fill} />
      <Path d={FEATURE_PATHS[step]} fill="none" />
    </Svg>
  );
}
