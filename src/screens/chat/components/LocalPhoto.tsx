import {Image, type ImageProps} from 'expo-image';
import {useEffect, useState} from 'react';
import {useServices} from '../../../context/servicesContext';
import type {Attachment} from '../../../features/outboxSlice';

/** Displays a photo from the outbox's file store. */
export function LocalPhoto({
  attachment,
  style,
}: {
  attachment: Attachment;
  style: ImageProps['style'];
}) {
  const {fileStore} = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    void fileStore.getUri(attachment.key).then(setUri);
  }, [fileStore, attachment.key]);

  return (
    <Image source={uri} cachePolicy="memory" accessibilityLabel={attachment.name} style={style} />
  );
}
