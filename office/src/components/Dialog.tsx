import {Modal, type ModalProps} from '@mantine/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

/** A modal that is open while it is mounted. */
export function Dialog(props: Omit<ModalProps, 'opened'>) {
  const {t} = useTranslation();
  // Mantine returns focus only when `opened` changes, not on unmount.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return <Modal opened closeButtonProps={{'aria-label': t('close')}} {...props} />;
}
