import {
  CORE_PROFILE_SECTIONS,
  listEmptyCoreSections,
  type Profile,
} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';

/** Names the empty sections. It renders nothing for a complete profile. */
export function CompletenessCard({profile}: {profile: Profile}) {
  const {t} = useTranslation(['profile', 'labels']);
  const emptySections = listEmptyCoreSections(profile);
  if (emptySections.length === 0) {
    return null;
  }

  const fraction = 1 - emptySections.length / CORE_PROFILE_SECTIONS.length;
  const title = t('completeness', {percent: Math.round(fraction * 100)});
  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <ProgressBar fraction={fraction} label={title} />
      <Text variant="small" tone="muted">
        {t('completenessHint')}
      </Text>
      <Row wrap gap={6}>
        {emptySections.map(section => (
          <Pill key={section} tone="warning" label={t(`labels:profileField.${section}`)} />
        ))}
      </Row>
    </Card>
  );
}
