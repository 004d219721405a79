import {useLanguage} from '@seamlane/client';
import type {VolumePoint} from '@seamlane/client/scorecards';
import {useState} from 'react';
import {View} from 'react-native';
import Svg, {G, Line, Rect, Text as SvgText} from 'react-native-svg';
import {useTheme} from '../../../context/themeContext';
import {FONT_FAMILY} from '../../../utils/theme';
import {calculateAxisMaximum, formatTick} from '../axis';

const CHART_HEIGHT = 176;
const PLOT_TOP = 10;
const PLOT_BOTTOM = 152;
const PLOT_LEFT = 44;
/** Leaves room for the last month's name, which is wider than its bar. */
const RIGHT_MARGIN = 6;
const BAR_WIDTH_RATIO = 0.64;
const MONTH_LABEL_WIDTH = 34;

export function VolumeChart({points}: {points: VolumePoint[]}) {
  const {colors} = useTheme();
  const language = useLanguage();
  const [width, setWidth] = useState(0);

  const maximum = calculateAxisMaximum(Math.max(...points.map(point => point.value)));
  const columnWidth = Math.max(1, (width - PLOT_LEFT - RIGHT_MARGIN) / points.length);
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const labelInterval = Math.ceil(MONTH_LABEL_WIDTH / columnWidth);
  const getX = (index: number) => PLOT_LEFT + (index + 0.5) * columnWidth;
  const getY = (value: number) => PLOT_BOTTOM - (value / maximum) * (PLOT_BOTTOM - PLOT_TOP);
  const labelProps = {fill: colors.muted, fontFamily: FONT_FAMILY, fontSize: 12, fontWeight: 500};

  return (
    <View
      accessible
      role="img"
      aria-label={points.map(({monthName, text}) => `${monthName}: ${text}`).join('; ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        {[0, maximum / 2, maximum].map(tick => (
          <G key={tick}>
            <Line x1={PLOT_LEFT} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.chip} />
            <SvgText {...labelProps} x={0} y={getY(tick) + 4}>
              {formatTick(tick, language)}
            </SvgText>
          </G>
        ))}
        {points.map(({month, monthName, value}, index) => (
          <G key={month}>
            <Rect
              x={getX(index) - barWidth / 2}
              y={getY(value)}
              width={barWidth}
              height={PLOT_BOTTOM - getY(value)}
              rx={4}
              fill={colors.primaryText}
            />
            {(points.length - 1 - index) % labelInterval === 0 && (
              <SvgText {...labelProps} x={getX(index)} y={CHART_HEIGHT - 5} textAnchor="middle">
                {monthName}
              </SvgText>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
