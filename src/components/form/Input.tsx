import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {FONT_FAMILY, MIN_TOUCH_SIZE} from '../../utils/theme';

interface InputBoxProps {
  isCompact?: boolean;
  isInvalid?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputBox({isCompact, isInvalid, isFocused, children}: InputBoxProps) {
  const {colors} = useTheme();
  const validColor = isFocused ? colors.primaryText : colors.inputBorder;
  const borderColor = isInvalid ? colors.danger : validColor;
  return (
    <View
      style={[
        styles.box,
        isCompact && styles.compact,
        {backgroundColor: colors.card, borderColor},
        isFocused && {boxShadow: `0 0 0 1px ${borderColor}`},
      ]}>
      {children}
    </View>
  );
}

export interface InputProps extends TextInputProps, Pick<InputBoxProps, 'isCompact' | 'isInvalid'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text box without a visible label. */
export function Input({
  isCompact,
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isCompact={isCompact} isInvalid={isInvalid} isFocused={isFocused}>
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        {...props}
        style={[
          styles.input,
          props.multiline && !isCompact && styles.multiline,
          {color: colors.text},
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 56,
    borderRadius: 12,
    borderWidth: 1,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  compact: {minHeight: MIN_TOUCH_SIZE + 2, paddingHorizontal: 10},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONT_FAMILY,
    fontSize: 15,
    fontWeight: '600',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 104, paddingVertical: 14, textAlignVertical: 'top'},
});
