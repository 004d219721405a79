import type {StoredFile} from '@seamlane/contract/files';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fitContainer} from 'react-native-zoom-toolkit';
import {useTheme} from '../../context/themeContext';
import {useDownload} from '../../hooks/useDownload';
import {MIN_TOUCH_SIZE, THEMES} from '../../utils/theme';
import {IconButton} from '../Button';
import {Row} from '../Layout';
import {ModalLayer} from '../ModalLayer';
import {Text} from '../Text';
import {StoredImage} from './StoredImage';
import {ZoomView} from './ZoomView';

interface ImageViewerProps {
  files: StoredFile[];
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen viewer with pinch and double-tap zoom. It is open while it is mounted. */
export function ImageViewer({files, initialIndex, onClose}: ImageViewerProps) {
  const {t} = useTranslation();
  const backgroundColor = useTheme().colors.shadow;
  const {top, bottom} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const {downloadFile, isDownloading} = useDownload();
  const [index, setIndex] = useState(initialIndex);
  const file = files[index];
  if (!file) {
    return null;
  }

  const moveIndex = (offset: number) => setIndex((index + offset + files.length) % files.length);
  const imageSize = fitContainer((file.width ?? 1) / (file.height ?? 1), {
    width,
    height: height - 2 * (Math.max(top, bottom) + MIN_TOUCH_SIZE),
  });
  const swipeActions = {
    left: () => moveIndex(1),
    right: () => moveIndex(-1),
    up: onClose,
    down: onClose,
  };

  return (
    <ModalLayer label={file.name} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.root, {backgroundColor}]}>
        {/* It fills the window, because a browser reports a pinch's centre in window coordinates. */}
        <View style={StyleSheet.absoluteFill}>
          <ZoomView key={file.id} onSwipe={direction => swipeActions[direction]()}>
            <View style={[imageSize, {backgroundColor: THEMES.light.colors.chip}]}>
              <StoredImage fileId={file.id} variant="preview" label={file.name} style={imageSize} />
            </View>
          </ZoomView>
        </View>
        <Row justify="space-between" style={{backgroundColor, paddingTop: top}}>
          <IconButton icon="close" tone="onPrimary" label={t('close')} onPress={onClose} />
          <Text variant="smallStrong" tone="onPrimary" numberOfLines={1}>
            {file.name}
          </Text>
          <IconButton
            icon="tray-arrow-down"
            tone="onPrimary"
            label={t('saveOrShare')}
            disabled={isDownloading}
            onPress={() => downloadFile(file)}
          />
        </Row>
        <Row
          justify="center"
          style={{backgroundColor, height: MIN_TOUCH_SIZE + bottom, paddingBottom: bottom}}>
          {files.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                tone="onPrimary"
                label={t('previous')}
                onPress={() => moveIndex(-1)}
              />
              <Text variant="smallStrong" tone="onPrimary">{`${index + 1} / ${files.length}`}</Text>
              <IconButton
                icon="chevron-right"
                tone="onPrimary"
                label={t('next')}
                onPress={() => moveIndex(1)}
              />
            </>
          )}
        </Row>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, justifyContent: 'space-between', overflow: 'hidden'},
});
