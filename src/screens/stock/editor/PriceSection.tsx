import {CURRENCIES, PRICE_BASES} from '@seamlane/contract';
import {MAX_PRICE_TIERS} from '@seamlane/contract/stock';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {FieldRow} from '../../../components/form/Field';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {Column, Row} from '../../../components/Layout';
import {SectionTitle} from '../../../components/SectionTitle';
import type {ItemForm} from './itemForm';

const TIER_FIELDS = [
  {name: 'minQty', kind: 'integer', label: 'tierMinQty'},
  {name: 'unitPrice', kind: 'decimal', label: 'tierPrice'},
] as const;

export function PriceSection({form: {control}}: {form: ItemForm}) {
  const {t} = useTranslation(['stock', 'labels']);
  const {fields: tiers, append, remove} = useFieldArray({control, name: 'priceTiers'});

  return (
    <>
      <SectionTitle title={t('priceTiers')} />
      {tiers.length > 0 && (
        <FieldRow>
          <SelectField
            control={control}
            name="currency"
            label={t('currency')}
            options={CURRENCIES.map(value => ({value, label: value}))}
          />
          <SelectField
            control={control}
            name="priceBasis"
            label={t('priceBasis')}
            options={PRICE_BASES.map(value => ({value, label: t(`labels:priceBasis.${value}`)}))}
          />
        </FieldRow>
      )}
      {tiers.map((tier, index) => (
        <Row key={tier.id} align="flex-start">
          {TIER_FIELDS.map(({name, kind, label}) => (
            <Column key={name} flex={1}>
              <TextField
                control={control}
                name={`priceTiers.${index}.${name}`}
                kind={kind}
                label={t(label)}
                aria-label={t('tierField', {number: index + 1, field: t(label)})}
              />
            </Column>
          ))}
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-can-outline"
              tone="danger"
              label={t('removeTier', {number: index + 1})}
              onPress={() => remove(index)}
            />
          </View>
        </Row>
      ))}
      {tiers.length < MAX_PRICE_TIERS && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t('addTier')}
          onPress={() => append({minQty: '', unitPrice: ''})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({removeButton: {paddingTop: 28}});
