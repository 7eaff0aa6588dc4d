import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from '../lib/brandMark';
import { colors } from '../lib/theme';

/** Marram's emblem. It is decorative. */
export function BrandMark({ size = 72 }: { size?: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}
    >
      <Path d={BRAND_MARK_PATH} fill={colors.accent} />
    </Svg>
  );
}
