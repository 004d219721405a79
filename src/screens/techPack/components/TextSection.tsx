import {indexChanges, splitTextLines} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Column} from '../../../components/Layout';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {ChangePill} from './ChangePill';
import type {SectionProps} from './sectionProps';

export function TextSection({
  section,
  content,
  changes,
}: SectionProps & {section: 'fit' | 'construction'}) {
  const {t} = useTranslation('labels');
  const lines = splitTextLines(content[section]);
  const changedLines = indexChanges(changes, section);
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(`techPackSection.${section}`)} />
      <Card>
        {lines.map((line, index) => (
          <Column key={index} gap={4} align="flex-start">
            <ChangePill change={changedLines.get(index)} />
            <Text selectable tone={changedLines.has(index) ? 'warning' : 'text'}>
              {line}
            </Text>
          </Column>
        ))}
      </Card>
    </>
  );
}
