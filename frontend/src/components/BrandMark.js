import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../theme/tokens';

const PIN_PATH = 'M50 14c-16 0-28 12-28 28 0 19 28 46 28 46s28-27 28-46c0-16-12-28-28-28z';
const TRIANGLE_PATH = 'M50 28l13 23H37z';

/** The logo: a warning triangle in a map pin, on a white tile. */
export default function BrandMark({ size = 56 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={colors.surface} />
      <Path d={PIN_PATH} fill={colors.primary} />
      <Path
        d={TRIANGLE_PATH}
        fill="none"
        stroke={colors.surface}
        strokeWidth={5.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
