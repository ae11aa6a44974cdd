import Svg, { Path, Rect } from 'react-native-svg';

import { THEME_COLORS } from '~/constants/colors';
import { LOGO_PATHS } from '~/constants/logo';

const { primary, onPrimary, onInverse } = THEME_COLORS.light;

export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={primary} />
      <Path d={LOGO_PATHS.pin} fill={onInverse} />
      <Path
        d={LOGO_PATHS.clockHands}
        fill="none"
        stroke={onPrimary}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
