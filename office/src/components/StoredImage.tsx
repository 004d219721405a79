import {Box, Image, type ImageProps} from '@mantine/core';
import {fileRoutes} from '@seamlane/contract/files';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {callRoute} from '../api/callRoute';

interface StoredImageProps extends ImageProps {
  fileId: string;
  variant?: 'thumbnail' | 'preview';
  alt?: string;
}

/** An `img` cannot send the bearer token, so the image is fetched and shown from an object URL. */
export function StoredImage({
  fileId,
  variant = 'thumbnail',
  alt = '',
  ...imageProps
}: StoredImageProps) {
  const [url, setUrl] = useState<string>();
  const {data: blob} = useQuery({
    queryKey: ['file', fileId, variant],
    queryFn: () => callRoute(fileRoutes.downloadOfficeFile, {params: {fileId, variant}}),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (blob) {
      const objectUrl = URL.createObjectURL(blob);
      setUrl(objectUrl);
      return () => URL.revokeObjectURL(objectUrl);
    }
  }, [blob]);

  if (!blob || !url) {
    return (
      <Box
        w={imageProps.w}
        h={imageProps.h ?? 120}
        flex="none"
        bdrs="md"
        bg="var(--seamlane-raised)"
      />
    );
  }
  return <Image src={url} alt={alt} radius="md" flex="none" {...imageProps} />;
}
