import Svg, { Circle, Path } from 'react-native-svg';

import { colours } from '~common/theme';
import { logo } from '~common/theme/logo';

export function Logo({ size = 28 }: { size?: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={logo.viewBox}
      fill="none"
      stroke={colours.ice}
      strokeWidth={logo.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle r={logo.coinRadius} />
      <Path d={logo.snowflake} />
    </Svg>
  );
}
