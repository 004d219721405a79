import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {useTheme} from '../context/themeContext';
import {FONT_FAMILY, type Tone} from '../utils/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** `neutral` is the muted colour for raised and tinted backgrounds. */
  tone?: Tone | 'text' | 'muted' | 'onPrimary';
  align?: 'center' | 'right';
}

const HAN_CHARACTER = /[\u4e00-\u9fff]/;

export function Text({variant = 'body', tone = 'text', align, style, ...props}: TextProps) {
  const {colors, tones} = useTheme();
  const color =
    tone === 'text' || tone === 'muted' || tone === 'onPrimary' ? colors[tone] : tones[tone];
  const isTracked =
    (variant === 'label' || variant === 'header') &&
    typeof props.children === 'string' &&
    !HAN_CHARACTER.test(props.children);
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        variants[variant],
        isTracked && styles.tracked,
        {color, textAlign: align},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: {fontFamily: FONT_FAMILY, flexShrink: 1},
  tracked: {letterSpacing: 0.8},
});

const variants = StyleSheet.create({
  hero: {fontSize: 26, lineHeight: 34, fontWeight: '800'},
  section: {fontSize: 20, lineHeight: 26, fontWeight: '900'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '800'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '800'},
  header: {fontSize: 16, lineHeight: 22, fontWeight: '800', textTransform: 'uppercase'},
  subheading: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  price: {fontSize: 15, lineHeight: 21, fontWeight: '900'},
  strong: {fontSize: 15, lineHeight: 21, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '500'},
  name: {fontSize: 14, lineHeight: 19, fontWeight: '800'},
  smallStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  small: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  label: {fontSize: 12, lineHeight: 16, fontWeight: '800', textTransform: 'uppercase'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
});
