import {buildRequest} from '@seamlane/contract';
import {fileRoutes} from '@seamlane/contract/files';
import {Image, type ImageProps} from 'expo-image';
import {useMemo} from 'react';
import {useServices} from '../../context/servicesContext';
import {useSession} from '../../context/sessionContext';

interface StoredImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  fileId: string;
  variant?: 'thumbnail' | 'preview';
  /** The accessible description. Omit it for a decorative image. */
  label?: string;
}

export function StoredImage({
  fileId,
  variant = 'thumbnail',
  label = '',
  ...imageProps
}: StoredImageProps) {
  const {serverUrl} = useServices();
  const {token} = useSession();
  const source = useMemo(
    () => ({
      uri: serverUrl + buildRequest(fileRoutes.downloadFile, {params: {fileId, variant}}).url,
      headers: {Authorization: `Bearer ${token}`},
    }),
    [serverUrl, fileId, variant, token],
  );
  return (
    <Image
      source={source}
      recyclingKey={fileId}
      cachePolicy="memory-disk"
      // A browser's own image drag would cancel a pan in the viewer.
      draggable={false}
      accessibilityLabel={label}
      {...imageProps}
    />
  );
}
