import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Menu, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {useTheme} from '../context/themeContext';
import {useHardwareBack} from '../hooks/useHardwareBack';
import {IconButton} from './Button';
import {Icon} from './Icon';
import type {Action} from './SwipeActions';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The header's three-dot menu. */
export function OverflowMenu({actions}: {actions: Action[]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // The library's own `backHandler` swallows Back without closing a controlled menu.
  useHardwareBack(isOpen, () => setIsOpen(false));

  return (
    <Menu opened={isOpen} onBackdropPress={() => setIsOpen(false)}>
      <IconButton
        icon="dots-vertical"
        tone="onPrimary"
        label={t('moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <MenuTrigger disabled />
      <MenuOptions
        optionsContainerStyle={[
          styles.menu,
          {backgroundColor: colors.card, borderColor: colors.cardBorder},
        ]}>
        {actions.map(({label, icon, tone, onPress}) => (
          <Touchable
            key={label}
            style={styles.option}
            onPress={() => {
              setIsOpen(false);
              onPress();
            }}>
            <Icon name={icon} tone={tone} />
            <Text variant="strong" tone={tone}>
              {label}
            </Text>
          </Touchable>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: {width: 230, borderRadius: 12, borderWidth: 1, paddingVertical: 6},
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
  },
});
