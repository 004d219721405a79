import {Button, Group, Pill, Switch, Textarea, Tooltip} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {isSendKey} from '@seamlane/client/chat';
import {MAX_MESSAGE_FILES, MAX_MESSAGE_LENGTH} from '@seamlane/contract/chat';
import type {StoredFile} from '@seamlane/contract/files';
import type {Pricing} from '@seamlane/contract/quotes';
import {IconPaperclip, IconPhoto, IconSend, IconTag} from '@tabler/icons-react';
import type {KeyboardEvent, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowFailure} from '../../components/toasts';
import {UploadButton} from '../../components/UploadButton';
import {useInitialFocus} from '../../components/useInitialFocus';
import {PriceRequestModal} from './PriceRequestModal';
import {useMessageDraft} from './useMessageDraft';

const TOOL_BUTTON_PROPS = {
  variant: 'subtle',
  size: 'compact-sm',
  px: 6,
  styles: {section: {marginInlineEnd: 4}},
};

interface ComposerProps {
  userId: string;
  threadId: string;
  pricing: Pricing;
  searchButton: ReactNode;
  onSent: () => void;
}

export function Composer({userId, threadId, pricing, searchButton, onSent}: ComposerProps) {
  const {t} = useTranslation(['chat', 'quotes']);
  const showFailure = useShowFailure();
  const {draft, setDraft, isSending, sendDraft} = useMessageDraft(userId, threadId);
  const [isRequestingPrice, priceRequestModal] = useDisclosure();
  const messageRef = useInitialFocus('composer');
  const hasTooManyFiles = draft.files.length > MAX_MESSAGE_FILES;
  const hasContent = draft.text.trim() !== '' || draft.files.length > 0;
  const canSend = hasContent && !hasTooManyFiles && !isSending;

  const attachFiles = (files: StoredFile[]) =>
    setDraft(current => ({...current, files: [...current.files, ...files]}));
  const removeFile = (fileId: string) =>
    setDraft({...draft, files: draft.files.filter(file => file.id !== fileId)});

  function sendMessage() {
    if (canSend) {
      sendDraft().then(onSent, showFailure);
    }
  }

  function sendOnEnter(event: KeyboardEvent) {
    if (isSendKey(event.nativeEvent)) {
      event.preventDefault();
      sendMessage();
    }
  }

  return (
    <>
      <Group gap={2}>
        <UploadButton
          {...TOOL_BUTTON_PROPS}
          multiple
          kind="photo"
          label={t('addPhotos')}
          leftSection={<IconPhoto aria-hidden size={16} />}
          onUpload={attachFiles}
        />
        <UploadButton
          {...TOOL_BUTTON_PROPS}
          multiple
          kind="document"
          label={t('addFiles')}
          leftSection={<IconPaperclip aria-hidden size={16} />}
          onUpload={attachFiles}
        />
        <Button
          {...TOOL_BUTTON_PROPS}
          mr="auto"
          leftSection={<IconTag aria-hidden size={16} />}
          onClick={priceRequestModal.open}>
          {t('quotes:askForPrice')}
        </Button>
        <Tooltip label={t('urgentHint')} refProp="rootRef">
          <Switch
            color="danger"
            ml={4}
            label={t('urgent')}
            checked={draft.isUrgent}
            onChange={event => setDraft({...draft, isUrgent: event.target.checked})}
          />
        </Tooltip>
        {searchButton}
      </Group>
      {draft.files.length > 0 && (
        <Pill.Group size="md">
          {draft.files.map(file => (
            <Pill
              key={file.id}
              withRemoveButton
              removeButtonProps={{
                'aria-label': t('removeFile', {name: file.name}),
                'aria-hidden': false,
                tabIndex: 0,
              }}
              onRemove={() => removeFile(file.id)}>
              {file.name}
            </Pill>
          ))}
        </Pill.Group>
      )}
      <Group gap="xs" align="flex-start" wrap="nowrap">
        <Textarea
          ref={messageRef}
          autosize
          flex={1}
          maxRows={6}
          maxLength={MAX_MESSAGE_LENGTH}
          aria-label={t('message')}
          placeholder={t('writeMessage')}
          error={hasTooManyFiles && t('attachmentLimit', {maxCount: MAX_MESSAGE_FILES})}
          value={draft.text}
          onChange={event => setDraft({...draft, text: event.target.value})}
          onKeyDown={sendOnEnter}
        />
        <Button
          leftSection={<IconSend aria-hidden size={16} />}
          disabled={!canSend}
          onClick={sendMessage}>
          {t('send')}
        </Button>
      </Group>
      {isRequestingPrice && (
        <PriceRequestModal
          threadId={threadId}
          pricing={pricing}
          onSent={onSent}
          onClose={priceRequestModal.close}
        />
      )}
    </>
  );
}
