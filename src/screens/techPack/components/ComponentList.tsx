import {indexChanges, type ComponentSection} from '@seamlane/contract/tech-packs';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Column, Divider, Row} from '../../../components/Layout';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {ChangePill} from './ChangePill';
import type {SectionProps} from './sectionProps';

function Detail({icon, text}: {icon: IconName; text: string}) {
  return (
    text !== '' && (
      <Row gap={6} align="flex-start">
        <Icon name={icon} size={16} />
        <Text selectable variant="small" tone="muted">
          {text}
        </Text>
      </Row>
    )
  );
}

export function ComponentList({
  section,
  content,
  changes,
}: SectionProps & {section: ComponentSection}) {
  const {t} = useTranslation('labels');
  const changedEntries = indexChanges(changes, section);
  if (content[section].length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(`techPackSection.${section}`)} />
      <Card>
        {content[section].map(({name, specification, colour, placement}, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Column gap={4}>
              <Row wrap justify="space-between">
                <Text selectable variant="strong">
                  {name}
                </Text>
                <ChangePill change={changedEntries.get(index)} />
              </Row>
              {specification !== '' && <Text selectable>{specification}</Text>}
              <Detail icon="palette-outline" text={colour} />
              <Detail icon="crosshairs" text={placement} />
            </Column>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
