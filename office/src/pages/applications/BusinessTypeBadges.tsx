import {Badge, Group} from '@mantine/core';
import type {BusinessType} from '@seamlane/contract';
import {useTranslation} from 'react-i18next';

export function BusinessTypeBadges({types}: {types: BusinessType[]}) {
  const {t} = useTranslation('labels');
  return (
    <Group gap={4}>
      {types.map(type => (
        <Badge key={type} color="neutral">
          {t(`businessType.${type}`)}
        </Badge>
      ))}
    </Group>
  );
}
