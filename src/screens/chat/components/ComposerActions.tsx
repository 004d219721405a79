import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {applyOpacity, MIN_TOUCH_SIZE, type Tone} from '../../../utils/theme';
import {useChat} from '../chatContext';

interface ActionChipProps {
  icon: IconName;
  label: string;
  tone: Tone;
  /** Makes the chip a switch. */
  isChecked?: boolean;
  isIconOnly?: boolean;
  onPress: () => void;
}

function ActionChip({icon, label, tone, isChecked, isIconOnly, onPress}: ActionChipProps) {
  const {colors, tones} = useTheme();
  const color = isChecked ? colors.card : tones[tone];
  const backgroundColor = isChecked ? tones[tone] : applyOpacity(tones[tone]);
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}>
      <Row gap={4} style={[styles.chip, {backgroundColor}]}>
        <Icon name={icon} size={16} color={color} />
        {!isIconOnly && (
          <Text variant="smallStrong" style={{color}}>
            {label}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

interface UrgentProps {
  isUrgent: boolean;
  onUrgentChange: (isUrgent: boolean) => void;
}

export function UrgentSwitch({
  isUrgent,
  onUrgentChange,
  isIconOnly,
}: UrgentProps & Pick<ActionChipProps, 'isIconOnly'>) {
  const {t} = useTranslation('chat');
  return (
    <ActionChip
      icon={isUrgent ? 'lightning-bolt' : 'lightning-bolt-outline'}
      tone={isUrgent ? 'danger' : 'neutral'}
      label={t('urgent')}
      isChecked={isUrgent}
      isIconOnly={isIconOnly}
      onPress={() => onUrgentChange(!isUrgent)}
    />
  );
}

export const ComposerActions = memo(function ComposerActions(urgentProps: UrgentProps) {
  const {t} = useTranslation('quotes');
  const {pricing, canQuote, openOverlay} = useChat();
  const request = pricing?.priceRequests.find(({isAnswered}) => !isAnswered);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <UrgentSwitch {...urgentProps} />
      {canQuote && request && (
        <ActionChip
          icon="tag-outline"
          tone="warning"
          label={t('priceRequested')}
          onPress={() =>
            openOverlay({type: 'priceReply', requestId: request.id, quantity: request.quantity})
          }
        />
      )}
      {canQuote && (
        <ActionChip
          icon="receipt-text-outline"
          tone="primary"
          label={t('newQuote')}
          onPress={() => openOverlay({type: 'quote'})}
        />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {gap: 8, paddingLeft: 4},
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chip: {minHeight: 32, borderRadius: 20, paddingHorizontal: 12},
});
