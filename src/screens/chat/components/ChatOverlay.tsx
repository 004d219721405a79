import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ImageViewer} from '../../../components/files/ImageViewer';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useServices} from '../../../context/servicesContext';
import {messageDequeued} from '../../../features/outboxSlice';
import {useAppDispatch} from '../../../hooks/useStore';
import {useChat, type Overlay} from '../chatContext';
import {PriceReplySheet, QuoteSheet} from './PriceSheets';

function CopySheet({
  body,
  createdAt,
  onClose,
}: {
  body: string;
  createdAt: string;
  onClose: () => void;
}) {
  const {t} = useTranslation('chat');
  const language = useLanguage();
  const {share} = useServices();

  async function copyText() {
    await share.copyText(body);
    onClose();
    showToast('success', t('copied'));
  }

  return (
    <Sheet
      title={t('message')}
      subtitle={formatTimestamp(createdAt, language)}
      icon="message-text-outline"
      onClose={onClose}
      footer={<Button icon="content-copy" label={t('copyText')} onPress={copyText} />}>
      <Text selectable>{body}</Text>
    </Sheet>
  );
}

interface ChatOverlayProps {
  overlay: Overlay;
  /** Called when a form has posted its message. */
  onSent: () => void;
  onClose: () => void;
}

export function ChatOverlay({overlay, onSent, onClose}: ChatOverlayProps) {
  const {t} = useTranslation('chat');
  const {threadId, pricing} = useChat();
  const dispatch = useAppDispatch();
  const formProps = pricing && {threadId, pricing, onSent, onClose};

  switch (overlay.type) {
    case 'viewer':
      return <ImageViewer {...overlay} onClose={onClose} />;
    case 'copy':
      return <CopySheet {...overlay} onClose={onClose} />;
    case 'quote':
      return formProps && <QuoteSheet {...overlay} {...formProps} />;
    case 'priceReply':
      return formProps && <PriceReplySheet {...overlay} {...formProps} />;
    case 'discard':
      return (
        <ConfirmSheet
          worksOffline
          title={t('discardTitle')}
          message={t('discardMessage')}
          confirmLabel={t('discard')}
          onConfirm={() => dispatch(messageDequeued(overlay.clientId))}
          onClose={onClose}
        />
      );
  }
}
