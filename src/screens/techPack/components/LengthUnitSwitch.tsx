import {LENGTH_UNITS} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Layout';
import {settingsChanged} from '../../../features/settingsSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

/** Edits the device's `lengthUnit` setting. */
export function LengthUnitSwitch() {
  const {t} = useTranslation(['techPack', 'labels']);
  const dispatch = useAppDispatch();
  const selectedUnit = useAppSelector(state => state.settings.lengthUnit);
  return (
    <Row role="radiogroup" aria-label={t('lengthUnit')} gap={6}>
      {LENGTH_UNITS.map(lengthUnit => (
        <Chip
          key={lengthUnit}
          role="radio"
          label={t(`labels:lengthUnit.${lengthUnit}`)}
          isSelected={lengthUnit === selectedUnit}
          onPress={() => dispatch(settingsChanged({lengthUnit}))}
        />
      ))}
    </Row>
  );
}
