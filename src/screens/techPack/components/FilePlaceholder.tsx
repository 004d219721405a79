import type {StoredFile} from '@seamlane/contract/files';
import {getFileTypeLabel} from '@seamlane/contract/tech-packs';
import Svg, {Circle, Path, Rect, Text as SvgText} from 'react-native-svg';
import {FONT_FAMILY, THEMES} from '../../../utils/theme';

const {colors} = THEMES.light;

/** A sheet with a vector curve and the file's type, for an original that has no preview. */
export function FilePlaceholder({file}: {file: StoredFile}) {
  return (
    <Svg width={72} height={84} viewBox="0 0 72 84">
      <Path
        d="M18 2h30l18 18v56a6 6 0 0 1-6 6H18a6 6 0 0 1-6-6V8a6 6 0 0 1 6-6Z"
        fill={colors.card}
        stroke={colors.muted}
        strokeWidth={1.5}
      />
      <Path d="M48 2v12a6 6 0 0 0 6 6h12" fill="none" stroke={colors.muted} strokeWidth={1.5} />
      <Path d="M25 40c6-26 20 8 28-10" fill="none" stroke={colors.primary} strokeWidth={2} />
      <Circle cx={25} cy={40} r={3} fill={colors.primary} />
      <Circle cx={53} cy={30} r={3} fill={colors.primary} />
      <Rect x={3} y={52} width={50} height={22} rx={5} fill={colors.primary} />
      <SvgText
        x={28}
        y={68}
        textAnchor="middle"
        fontFamily={FONT_FAMILY}
        fontSize={13}
        fontWeight="800"
        fill={colors.onPrimary}>
        {getFileTypeLabel(file)}
      </SvgText>
    </Svg>
  );
}
