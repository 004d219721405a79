import {useLanguage} from '@seamlane/client';
import {
  COMPONENT_SECTIONS,
  listTechPackChanges,
  type ThreadTechPack,
} from '@seamlane/contract/tech-packs';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {ScrollBody} from '../../components/ScrollBody';
import {useAppSelector} from '../../hooks/useStore';
import {useGetTechPackQuery} from '../../services/techPackApi';
import {AcknowledgeBar} from './components/AcknowledgeBar';
import {ChangesCard} from './components/ChangesCard';
import {ComponentList} from './components/ComponentList';
import {ArtworkGallery, LogoGallery} from './components/Galleries';
import {MeasurementSection} from './components/MeasurementSection';
import {TextSection} from './components/TextSection';
import {VersionCard} from './components/VersionCard';
import {TechPackSkeleton} from './skeleton';

function PublishedTechPack({threadId, techPack}: {threadId: string; techPack: ThreadTechPack}) {
  const language = useLanguage();
  const unit = useAppSelector(state => state.settings.lengthUnit);
  const {content, baseline} = techPack;
  const changes = useMemo(
    () => (baseline ? listTechPackChanges(baseline.content, content, {language, unit}) : []),
    [baseline, content, language, unit],
  );
  const sectionProps = {content, changes};

  return (
    <>
      {/* A new version scrolls back to the top, where its changes are listed. */}
      <ScrollBody key={techPack.version}>
        <VersionCard threadId={threadId} techPack={techPack} unit={unit} />
        {baseline && changes.length > 0 && (
          <ChangesCard baselineVersion={baseline.version} changes={changes} unit={unit} />
        )}
        <TextSection section="fit" {...sectionProps} />
        <MeasurementSection unit={unit} {...sectionProps} />
        {COMPONENT_SECTIONS.map(section => (
          <ComponentList key={section} section={section} {...sectionProps} />
        ))}
        <TextSection section="construction" {...sectionProps} />
        <LogoGallery {...sectionProps} />
        <ArtworkGallery {...sectionProps} />
      </ScrollBody>
      {techPack.needsAcknowledgement && (
        <AcknowledgeBar threadId={threadId} version={techPack.version} />
      )}
    </>
  );
}

/** A thread's latest tech pack. It fills its parent and scrolls. */
export function TechPackPanel({threadId}: {threadId: string}) {
  const {t} = useTranslation('techPack');
  return (
    <QueryView query={useGetTechPackQuery({params: {threadId}})} skeleton={<TechPackSkeleton />}>
      {({techPack}) =>
        techPack ? (
          <PublishedTechPack threadId={threadId} techPack={techPack} />
        ) : (
          <EmptyState icon="ruler-square" message={t('empty')} />
        )
      }
    </QueryView>
  );
}
