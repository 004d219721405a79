import {useSessionStorage} from '@mantine/hooks';
import {useDeduplicatedSend} from '@seamlane/client/chat';
import {chatRoutes, type MessageInput} from '@seamlane/contract/chat';
import type {StoredFile} from '@seamlane/contract/files';
import {differenceBy} from 'es-toolkit';
import {useRouteMutation} from '../../api/hooks';

interface MessageDraft {
  text: string;
  isUrgent: boolean;
  files: StoredFile[];
}

const EMPTY_DRAFT: MessageDraft = {text: '', isUrgent: false, files: []};

/** Keeps what was typed or attached while `sent` was in flight. */
function removeSentContent(draft: MessageDraft, sent: MessageDraft): MessageDraft {
  return {
    text: draft.text.startsWith(sent.text) ? draft.text.slice(sent.text.length) : draft.text,
    isUrgent: false,
    files: differenceBy(draft.files, sent.files, file => file.id),
  };
}

/** A user's unsent message in a thread. It survives a reload, and is cleared only once it is stored. */
export function useMessageDraft(userId: string, threadId: string) {
  const [draft, setDraft] = useSessionStorage({
    key: `seamlane.office.draft.${userId}.${threadId}`,
    defaultValue: EMPTY_DRAFT,
    getInitialValueInEffect: false,
  });
  const sendMessage = useRouteMutation(chatRoutes.sendOfficeMessage);
  const submitMessage = useDeduplicatedSend((body: MessageInput) =>
    sendMessage.mutateAsync({params: {threadId}, body}),
  );

  return {
    draft,
    setDraft,
    isSending: sendMessage.isPending,
    sendDraft: async () => {
      const fileIds = draft.files.map(file => file.id);
      await submitMessage({body: draft.text, urgent: draft.isUrgent, fileIds});
      setDraft(current => removeSentContent(current, draft));
    },
  };
}
