import {WORK_MODE_KINDS} from '@seamlane/contract';
import {useFieldArray, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/form/Checkbox';
import {TextField} from '../../../components/form/TextField';
import {Column, Row} from '../../../components/Layout';
import type {ProfileControl} from '../useProfileForm';

interface TermFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  moqName: FieldPath<Values>;
  dispatchDaysName: FieldPath<Values>;
}

/** The MOQ and dispatch days of one work mode. */
export function TermFields<Values extends FieldValues, Output>({
  control,
  moqName,
  dispatchDaysName,
}: TermFieldsProps<Values, Output>) {
  const {t} = useTranslation(['labels', 'profile']);
  return (
    <Row gap={12} align="flex-start">
      <Column flex={1}>
        <TextField control={control} name={moqName} kind="integer" label={t('profileField.moq')} />
      </Column>
      <Column flex={1}>
        <TextField
          control={control}
          name={dispatchDaysName}
          kind="integer"
          label={t('profileField.dispatchDays')}
          suffix={t('profile:days')}
        />
      </Column>
    </Row>
  );
}

export function WorkModeFields({control}: {control: ProfileControl}) {
  const {t} = useTranslation(['profile', 'labels']);
  const {fields: workModes, append, remove} = useFieldArray({control, name: 'workModes'});

  return WORK_MODE_KINDS.map(kind => {
    const index = workModes.findIndex(workMode => workMode.kind === kind);
    const workMode = workModes[index];
    return (
      <Card key={kind} style={[styles.card, workMode && styles.expandedCard]}>
        <Checkbox
          label={t(`labels:workMode.${kind}`)}
          detail={t(`workModeHint.${kind}`)}
          isChecked={workMode !== undefined}
          onChange={isChecked =>
            isChecked ? append({kind, moq: '', dispatchDays: ''}) : remove(index)
          }
        />
        {workMode && (
          <TermFields
            key={workMode.id}
            control={control}
            moqName={`workModes.${index}.moq`}
            dispatchDaysName={`workModes.${index}.dispatchDays`}
          />
        )}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: {borderRadius: 16, paddingHorizontal: 14, paddingVertical: 8, gap: 8},
  expandedCard: {paddingBottom: 14},
});
