import {useLanguage} from '@seamlane/client';
import {
  formatTechPackChange,
  groupChangesBySection,
  type LengthUnit,
  type TechPackChange,
} from '@seamlane/contract/tech-packs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';

const COLLAPSED_CHANGE_COUNT = 12;

interface ChangesCardProps {
  baselineVersion: number;
  changes: TechPackChange[];
  unit: LengthUnit;
}

export function ChangesCard({baselineVersion, changes, unit}: ChangesCardProps) {
  const {t} = useTranslation(['techPack', 'labels']);
  const language = useLanguage();
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);

  return (
    <Card style={{borderColor: colors.warning}}>
      <Row gap={12}>
        <IconTile name="swap-horizontal" tone="warning" size={36} />
        <Text role="heading" aria-level={2} variant="strong" tone="warning">
          {t('changesSince', {count: changes.length, version: baselineVersion})}
        </Text>
      </Row>
      {groupChangesBySection(visibleChanges).map(group => (
        <Column key={group.section} gap={4}>
          <Text variant="label" tone="muted">
            {t(`labels:techPackSection.${group.section}`) +
              (group.section === 'measurements' ? ` · ${t(`labels:lengthUnit.${unit}`)}` : '')}
          </Text>
          {group.changes.map((change, index) => (
            <Text key={index} selectable tone={change.kind === 'removed' ? 'muted' : 'text'}>
              {formatTechPackChange(change, language)}
            </Text>
          ))}
        </Column>
      ))}
      {visibleChanges.length < changes.length && (
        <Button
          isCompact
          variant="neutral"
          label={t('showAllChanges', {total: changes.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
