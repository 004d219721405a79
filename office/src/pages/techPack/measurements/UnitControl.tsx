import {Group, SegmentedControl, Text} from '@mantine/core';
import {LENGTH_UNITS, type LengthUnit} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';

/** Says how typed numbers are read. It does not convert them. */
export function UnitControl({
  unit,
  onChange,
}: {
  unit: LengthUnit;
  onChange: (unit: LengthUnit) => void;
}) {
  const {t} = useTranslation(['techPack', 'labels']);
  return (
    <Group gap="xs">
      <Text size="sm" c="dimmed">
        {t('numbersAreIn')}
      </Text>
      <SegmentedControl
        aria-label={t('numbersAreIn')}
        color="primary"
        value={unit}
        data={LENGTH_UNITS.map(value => ({value, label: t(`labels:lengthUnit.${value}`)}))}
        onChange={onChange}
      />
    </Group>
  );
}
