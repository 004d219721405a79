import {useSchemaForm} from '@seamlane/client';
import {BUSINESS_TYPES, type BusinessType} from '@seamlane/contract';
import {applicationInputSchema} from '@seamlane/contract/applications';
import {xor} from 'es-toolkit';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useSession} from '../../../context/sessionContext';
import {useTheme} from '../../../context/themeContext';
import {applyOpacity} from '../../../utils/theme';
import {WizardStep, type StepProps} from './WizardStep';

const stepSchema = applicationInputSchema.pick({types: true});

const TYPE_ICONS: Record<BusinessType, IconName> = {
  factory: 'factory',
  sample_room: 'content-cut',
  mill: 'texture-box',
  fabric_supplier: 'paper-roll-outline',
  trims_supplier: 'tag-multiple-outline',
  packaging_supplier: 'package-variant-closed',
  printing_workshop: 'format-paint',
  embroidery_workshop: 'flower-outline',
  trading_company: 'ferry',
  wholesaler: 'warehouse',
  sourcing_agent: 'handshake-outline',
};

function BusinessTypeTile({
  type,
  isSelected,
  onPress,
}: {
  type: BusinessType;
  isSelected: boolean;
  onPress: () => void;
}) {
  const {t} = useTranslation('labels');
  const {colors} = useTheme();
  const tileColors = isSelected
    ? {borderColor: colors.primaryText, backgroundColor: applyOpacity(colors.primaryText)}
    : {borderColor: colors.cardBorder, backgroundColor: colors.card};
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, tileColors]}>
      <Row justify="space-between">
        <Icon name={TYPE_ICONS[type]} size={24} tone="primary" />
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isSelected ? 'primary' : 'neutral'}
        />
      </Row>
      <Text variant="smallStrong">{t(`businessType.${type}`)}</Text>
    </Touchable>
  );
}

export function BusinessTypeStep({draft, ...stepProps}: StepProps) {
  const {t} = useTranslation('application');
  const reason = useSession().business?.rejectReason;
  const form = useSchemaForm(stepSchema, {types: draft.types});
  const {field, fieldState} = useController({control: form.control, name: 'types'});
  const errorText = fieldState.error?.message;

  return (
    <WizardStep
      {...stepProps}
      form={form}
      title={t('typesTitle')}
      description={t('typesDescription')}
      submitLabel={t('nextStep')}>
      {reason ? <Banner tone="warning" message={t('detail.rejected', {reason})} /> : null}
      {errorText ? <Banner tone="danger" message={errorText} /> : null}
      <Row wrap align="stretch" role="group" aria-label={t('step.types')}>
        {BUSINESS_TYPES.map(type => (
          <BusinessTypeTile
            key={type}
            type={type}
            isSelected={field.value.includes(type)}
            onPress={() => field.onChange(xor(field.value, [type]))}
          />
        ))}
      </Row>
    </WizardStep>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    maxWidth: '49%',
    borderRadius: 16,
    borderWidth: 1.5,
    padding: 12,
    gap: 6,
  },
});
