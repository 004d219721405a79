import type {UploadKind} from '@seamlane/contract/files';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {v4 as generateUuid} from 'uuid';
import type {LocalFile} from '../../../models/services';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/servicesContext';
import {useSession} from '../../context/sessionContext';
import {attachmentStaged, isSameChat, messageQueued} from '../../features/outboxSlice';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {useChat} from './chatContext';

function useChatKey() {
  return {senderId: useSession().user.id, threadId: useChat().threadId};
}

export function useQueuedMessages() {
  const chatKey = useChatKey();
  return useAppSelector(
    state => state.outbox.messages.filter(message => isSameChat(message, chatKey)),
    shallowEqual,
  );
}

/** Stages attachments and queues messages in the current chat. */
export function useOutbox() {
  const {t} = useTranslation('chat');
  const {fileStore} = useServices();
  const store = useAppStore();
  const chatKey = useChatKey();
  const stagedAttachments = useAppSelector(
    state => state.outbox.stagedAttachments.filter(staged => isSameChat(staged, chatKey)),
    shallowEqual,
  );

  async function stageFiles(files: LocalFile[], kind: UploadKind) {
    for (const file of files) {
      const {uri, ...details} = file;
      const key = generateUuid();
      try {
        await fileStore.save(key, file);
        store.dispatch(attachmentStaged({...chatKey, ...details, key, kind}));
      } catch {
        showToast('danger', t('attachFailed'), file.name);
      }
    }
  }

  function queueMessage(content: {body: string; urgent: boolean}) {
    const serverTime = Date.now() + store.getState().connection.clockOffsetMs;
    const createdAt = new Date(serverTime).toISOString();
    store.dispatch(messageQueued({...chatKey, ...content, clientId: generateUuid(), createdAt}));
  }

  return {stagedAttachments, stageFiles, queueMessage};
}
