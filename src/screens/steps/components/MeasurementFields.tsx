import {useTimelineText} from '@seamlane/client/steps';
import {
  buildMeasurementTable,
  parseLength,
  type LengthUnit,
  type Measurement,
} from '@seamlane/contract/tech-packs';
import {useState} from 'react';
import {useController, useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ChipTabs} from '../../../components/Chip';
import {Field} from '../../../components/form/Field';
import {Input} from '../../../components/form/Input';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {LengthUnitSwitch} from '../../techPack/components/LengthUnitSwitch';
import {TargetLength} from './TargetLength';
import type {SampleForm} from './useSampleForm';

interface MeasurementProps {
  form: SampleForm;
  unit: LengthUnit;
}

function MeasurementField({
  form,
  unit,
  index,
  target,
}: MeasurementProps & {index: number; target: Measurement}) {
  const {t} = useTranslation('steps');
  const {describeTolerance} = useTimelineText();
  const name = `measurements.${index}.text` as const;
  const {field, fieldState} = useController({control: form.control, name});
  const measuredCm = parseLength(field.value, unit);
  const verdict = measuredCm !== undefined && describeTolerance({...target, measuredCm}, unit);

  return (
    <Field error={fieldState.error?.message}>
      <Row style={styles.row}>
        <Column flex={1} gap={0}>
          <Text variant="smallStrong">{target.point}</Text>
          <TargetLength target={target} unit={unit} />
          {verdict && (
            <Text aria-live="polite" variant="captionStrong" tone={verdict.tone}>
              {verdict.label}
            </Text>
          )}
        </Column>
        <View style={styles.input}>
          <Input
            ref={field.ref}
            isCompact
            aria-label={t('measuredValue', {point: target.point, size: target.size})}
            // An inch fraction needs a space and a slash, which the decimal pad lacks.
            keyboardType={unit === 'cm' ? 'decimal-pad' : 'numbers-and-punctuation'}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            isInvalid={fieldState.invalid}
          />
        </View>
      </Row>
    </Field>
  );
}

/** The form keeps a copy of `targets`, so a tech pack published meanwhile cannot shift typed values. */
export function MeasurementFields({
  form,
  unit,
  targets,
}: MeasurementProps & {targets: Measurement[]}) {
  const {t} = useTranslation('steps');
  const {fields, replace} = useFieldArray({control: form.control, name: 'measurements'});
  const {errors} = useFormState({control: form.control, name: 'measurements'});
  const [chosenSize, setChosenSize] = useState<string>();
  const {sizes} = buildMeasurementTable(fields);
  // A sample is usually cut in the middle size.
  const size = chosenSize ?? sizes[Math.floor((sizes.length - 1) / 2)];
  const invalidSize = fields.find((_field, index) => errors.measurements?.[index])?.size;

  if (size === undefined) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="tape-measure"
        label={t('addMeasurements')}
        onPress={() => replace(targets.map(target => ({...target, text: ''})))}
      />
    );
  }
  return (
    <Column gap={6}>
      <Row justify="space-between">
        <Text variant="label" tone="primary">
          {t('measurements')}
        </Text>
        <LengthUnitSwitch />
      </Row>
      <ChipTabs
        options={sizes.map(value => ({value, label: value}))}
        value={size}
        onChange={setChosenSize}
      />
      {invalidSize && invalidSize !== size ? (
        <Banner tone="danger" message={t('checkSize', {size: invalidSize})} />
      ) : null}
      {fields.map(
        (field, index) =>
          field.size === size && (
            <MeasurementField key={field.id} form={form} unit={unit} index={index} target={field} />
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({row: {minHeight: 52}, input: {width: 100}});
