import {MARK} from '@seamlane/contract';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../context/themeContext';

export function Mark({size}: {size: number}) {
  const {primary, onPrimary} = useTheme().colors;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK.size} ${MARK.size}`}
      fill="none"
      strokeLinecap="round">
      <Rect width={MARK.size} height={MARK.size} rx={MARK.cornerRadius} fill={primary} />
      <Path d={MARK.path} stroke={onPrimary} strokeWidth={MARK.laneWidth} />
      <Path
        d={MARK.path}
        stroke={primary}
        strokeWidth={MARK.stitchWidth}
        strokeDasharray={MARK.stitchDashes}
      />
    </Svg>
  );
}
