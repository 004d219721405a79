import {Children, Fragment, type PropsWithChildren} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../context/themeContext';
import type {Tone} from '../utils/theme';
import {Card} from './Card';
import {Icon, IconTile, type IconName} from './Icon';
import {Column, Divider} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SettingsGroup({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <Column gap={8} style={styles.group}>
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface RowLabelProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
}

function RowLabel({icon, tone, title, hint}: RowLabelProps) {
  return (
    <>
      <IconTile name={icon} tone={tone} size={36} />
      <Column flex={1} gap={0}>
        <Text variant="subheading" tone={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

export function LinkRow({onPress, ...label}: RowLabelProps & {onPress: () => void}) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowLabel {...label} />
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...label
}: RowLabelProps & {value: boolean; onChange: (value: boolean) => void; disabled?: boolean}) {
  const {colors} = useTheme();
  // react-native-web reads `activeThumbColor` for the on state.
  const thumbColors = {thumbColor: colors.onPrimary, activeThumbColor: colors.onPrimary};
  return (
    <View style={styles.row}>
      <RowLabel {...label} />
      <Switch
        aria-label={label.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{false: colors.inputBorder, true: colors.primary}}
        {...thumbColors}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {marginBottom: 8},
  card: {borderRadius: 16, padding: 0, gap: 0},
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
