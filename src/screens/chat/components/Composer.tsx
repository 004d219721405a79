import {isSendKey} from '@seamlane/client/chat';
import {MAX_MESSAGE_FILES, MAX_MESSAGE_LENGTH} from '@seamlane/contract/chat';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View, type TextInputKeyPressEvent} from 'react-native';
import {IconButton} from '../../../components/Button';
import {PickerSheet} from '../../../components/files/PickerSheet';
import {Input} from '../../../components/form/Input';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {showToast} from '../../../components/Toast';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';
import {useDraft} from '../../../hooks/useDraft';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useChat} from '../chatContext';
import {useOutbox} from '../useOutbox';
import {ComposerActions, UrgentSwitch} from './ComposerActions';
import {StagedAttachments} from './StagedAttachments';

/** Holds the text in its own state, so that a keystroke renders nothing else. */
export function Composer({searchButton, onSent}: {searchButton: ReactNode; onSent: () => void}) {
  const {t} = useTranslation('chat');
  const {colors} = useTheme();
  const draft = useDraft<string>(`chat:${useChat().threadId}`);
  const {stagedAttachments, stageFiles, queueMessage} = useOutbox();
  const [text, setText] = useState(() => draft.read() ?? '');
  const [isUrgent, setIsUrgent] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const canSend = text.trim() !== '' || stagedAttachments.length > 0;
  const remainingFileCount = MAX_MESSAGE_FILES - stagedAttachments.length;

  function changeText(newText: string) {
    setText(newText);
    draft.save(newText);
  }

  function sendMessage() {
    if (canSend) {
      queueMessage({body: text.trim(), urgent: isUrgent});
      setText('');
      draft.clear();
      setIsUrgent(false);
      onSent();
    }
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    if (isSendKey(event.nativeEvent)) {
      event.preventDefault();
      sendMessage();
    }
  }

  function openPicker() {
    if (remainingFileCount > 0) {
      setIsPickerOpen(true);
    } else {
      showToast('warning', t('attachmentLimit', {maxCount: MAX_MESSAGE_FILES}));
    }
  }

  return (
    <View style={isKeyboardVisible && styles.withoutActions}>
      {!isKeyboardVisible && (
        <Row gap={0}>
          <ComposerActions isUrgent={isUrgent} onUrgentChange={setIsUrgent} />
          {searchButton}
        </Row>
      )}
      {stagedAttachments.length > 0 && <StagedAttachments attachments={stagedAttachments} />}
      <Row gap={6} align="flex-end">
        <IconButton icon="paperclip" label={t('attach')} onPress={openPicker} />
        <Column flex={1}>
          <Input
            isCompact
            multiline
            aria-label={t('message')}
            placeholder={t(isUrgent ? 'writeUrgentMessage' : 'writeMessage')}
            value={text}
            onChangeText={changeText}
            // On a phone, the return key starts a new line.
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            maxLength={MAX_MESSAGE_LENGTH}
            style={styles.input}
          />
        </Column>
        {isKeyboardVisible && (
          <UrgentSwitch isIconOnly isUrgent={isUrgent} onUrgentChange={setIsUrgent} />
        )}
        <Touchable
          aria-label={t('send')}
          disabled={!canSend}
          onPress={sendMessage}
          style={[styles.sendButton, {backgroundColor: colors.primary}]}>
          <Icon name="send" color={colors.onPrimary} />
        </Touchable>
      </Row>
      {isPickerOpen && (
        <PickerSheet
          title={t('attach')}
          maxCount={remainingFileCount}
          onPick={(files, source) =>
            stageFiles(files, source === 'documents' ? 'document' : 'photo')
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  withoutActions: {paddingTop: 8},
  input: {
    maxHeight: 124,
    paddingTop: 12,
    paddingBottom: 12,
    lineHeight: 20,
    fontWeight: '500',
    // A phone's multiline input grows with its text by itself.
    ...(Platform.OS === 'web' && {fieldSizing: 'content'}),
  },
  sendButton: {
    width: 46,
    height: 46,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
