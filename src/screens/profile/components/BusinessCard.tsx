import {joinDetails, useLanguage} from '@seamlane/client';
import {selectText} from '@seamlane/contract';
import type {Profile} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Icon, IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {useListCountriesQuery} from '../../../services/accountsApi';

export function BusinessCard({profile}: {profile: Profile}) {
  const {t} = useTranslation(['profile', 'labels']);
  const language = useLanguage();
  const countries = useListCountriesQuery({query: {language}}).data?.items;
  const country = countries?.find(({value}) => value === profile.country);
  const description = selectText(profile.description, language);

  return (
    <Card>
      <Row gap={14}>
        <IconTile name="factory" size={56} />
        <Column flex={1} gap={2}>
          <Text variant="heading">{profile.legalName}</Text>
          <Row gap={4}>
            <Icon name="map-marker-outline" size={16} />
            <Text variant="small" tone="muted">
              {joinDetails(profile.city, country?.label)}
            </Text>
          </Row>
        </Column>
      </Row>
      <Row wrap gap={6}>
        {profile.qualityLevel && (
          <Pill
            tone="primary"
            icon="star-outline"
            label={t('qualityPill', {level: t(`labels:qualityLevel.${profile.qualityLevel}`)})}
          />
        )}
        {profile.types.map(type => (
          <Pill key={type} label={t(`labels:businessType.${type}`)} />
        ))}
      </Row>
      {description !== '' && <Text>{description}</Text>}
    </Card>
  );
}
