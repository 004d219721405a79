import {useLanguage} from '@seamlane/client';
import {formatByteCount} from '@seamlane/contract';
import type {StoredFile} from '@seamlane/contract/files';
import {formatLogoSize, indexChanges, type TechPackChange} from '@seamlane/contract/tech-packs';
import {chunk, compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ImageViewer} from '../../../components/files/ImageViewer';
import {StoredImage} from '../../../components/files/StoredImage';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useDownload} from '../../../hooks/useDownload';
import {CARD_GAP, THEMES} from '../../../utils/theme';
import {ChangePill} from './ChangePill';
import {FilePlaceholder} from './FilePlaceholder';
import type {SectionProps} from './sectionProps';

interface Tile {
  file: StoredFile;
  title: string;
  details: string[];
  change: TechPackChange | undefined;
}

const COLUMN_COUNT = 2;
/** Artwork sits on light grey in both themes, where black and white marks both show. */
const ARTWORK_COLORS = THEMES.light.colors;

/** An image opens in the viewer, and any other file in the share sheet. */
function TileCard({
  tile: {file, title, details, change},
  onView,
}: {
  tile: Tile;
  onView: () => void;
}) {
  const {downloadFile, isDownloading} = useDownload();

  function openFile() {
    if (file.hasPreview) {
      onView();
    } else if (!isDownloading) {
      void downloadFile(file);
    }
  }

  return (
    <Card onPress={openFile} style={styles.card}>
      <View style={styles.picture}>
        {file.hasPreview ? (
          <StoredImage fileId={file.id} contentFit="contain" style={styles.image} />
        ) : (
          <FilePlaceholder file={file} />
        )}
        <View style={styles.actionHint}>
          {isDownloading ? (
            <ActivityIndicator aria-hidden color={ARTWORK_COLORS.primary} />
          ) : (
            <Icon
              name={file.hasPreview ? 'arrow-expand' : 'export-variant'}
              size={15}
              color={ARTWORK_COLORS.mutedOnRaised}
            />
          )}
        </View>
      </View>
      <Column gap={2} align="flex-start" style={styles.caption}>
        <ChangePill change={change} />
        <Text variant="name" style={styles.captionText}>
          {title}
        </Text>
        {compact(details).map((detail, index) => (
          <Text key={index} variant="small" tone="muted" style={styles.captionText}>
            {detail}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

function Gallery({title, tiles}: {title: string; tiles: Tile[]}) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const imageTiles = tiles.filter(tile => tile.file.hasPreview);
  if (tiles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      {chunk(tiles, COLUMN_COUNT).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} gap={CARD_GAP} align="stretch">
          {rowTiles.map((tile, index) => (
            <Column key={index} flex={1}>
              <TileCard tile={tile} onView={() => setViewerIndex(imageTiles.indexOf(tile))} />
            </Column>
          ))}
          {rowTiles.length < COLUMN_COUNT && <Column flex={1} />}
        </Row>
      ))}
      {viewerIndex !== null && (
        <ImageViewer
          files={imageTiles.map(tile => tile.file)}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

export function LogoGallery({content, changes}: SectionProps) {
  const {t} = useTranslation('labels');
  const language = useLanguage();
  const changedLogos = indexChanges(changes, 'logos');
  const tiles = content.logos.map((logo, index) => ({
    file: logo.file,
    title: logo.placement,
    details: [t(`logoMethod.${logo.method}`), formatLogoSize(logo, language), logo.colour],
    change: changedLogos.get(index),
  }));
  return <Gallery title={t('techPackSection.logos')} tiles={tiles} />;
}

export function ArtworkGallery({content, changes}: SectionProps) {
  const {t} = useTranslation('labels');
  const changedArtwork = indexChanges(changes, 'artwork');
  const tiles = content.artwork.map(({file, source, caption}, index) => ({
    file,
    title: caption || file.name,
    details: [t(`artworkSource.${source}`), file.hasPreview ? '' : formatByteCount(file.byteCount)],
    change: changedArtwork.get(index),
  }));
  return <Gallery title={t('techPackSection.artwork')} tiles={tiles} />;
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 0, gap: 0, borderRadius: 16, overflow: 'hidden'},
  picture: {
    aspectRatio: 4 / 3,
    padding: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: ARTWORK_COLORS.chip,
  },
  image: {flex: 1, alignSelf: 'stretch'},
  actionHint: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: ARTWORK_COLORS.card,
  },
  caption: {padding: 12},
  captionText: {maxWidth: '100%'},
});
