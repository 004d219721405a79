import type {ApiResult} from '@seamlane/client';
import type {ApiFailure} from '@seamlane/contract';
import {sendMessageEvent} from '@seamlane/contract/chat';
import type {StoredFile} from '@seamlane/contract/files';
import {sumBy} from 'es-toolkit';
import type {AppThunk} from '../../store';
import {queuedMessageUpdated, type Attachment, type QueuedMessage} from '../features/outboxSlice';
import {receiveMessage} from '../services/chatApi';
import {uploadFile} from '../services/uploadFile';

/** Each change of the outbox is written to storage, so progress moves in steps. */
const PROGRESS_STEP_PERCENT = 5;

function calculateUploadedPercent({attachments}: QueuedMessage, inFlightByteCount: number) {
  const uploadedByteCount = sumBy(attachments, ({fileId, byteCount}) => (fileId ? byteCount : 0));
  const totalByteCount = sumBy(attachments, ({byteCount}) => byteCount);
  const percent = (100 * (uploadedByteCount + inFlightByteCount)) / Math.max(totalByteCount, 1);
  return Math.floor(percent / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
}

function uploadStoredFile(
  attachment: Attachment,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ApiResult<StoredFile>>> {
  return async (dispatch, getState, {fileStore}) => {
    const uri = await fileStore.getUri(attachment.key).catch(() => null);
    if (getState().auth.session?.user.id !== attachment.senderId) {
      return {error: {status: 401, code: 'unauthenticated'}};
    }
    return uri === null
      ? {error: {status: 422, code: 'file_unavailable'}}
      : dispatch(uploadFile({...attachment, uri}, attachment.kind, onProgress));
  };
}

function uploadAttachment(
  message: QueuedMessage,
  attachment: Attachment,
): AppThunk<Promise<ApiFailure | undefined>> {
  const {clientId} = message;
  return async dispatch => {
    const {data: file, error} = await dispatch(
      uploadStoredFile(attachment, fraction => {
        const uploadedPercent = calculateUploadedPercent(message, fraction * attachment.byteCount);
        dispatch(queuedMessageUpdated({clientId, uploadedPercent}));
      }),
    );
    if (file) {
      const attachments = message.attachments.map(other =>
        other === attachment ? {...attachment, fileId: file.id} : other,
      );
      dispatch(queuedMessageUpdated({clientId, attachments}));
    }
    return error;
  };
}

function sendMessage(message: QueuedMessage): AppThunk<Promise<ApiFailure | undefined>> {
  const {threadId, clientId, body, urgent, attachments} = message;
  const fileIds = attachments.flatMap(attachment => attachment.fileId ?? []);
  return async (dispatch, getState, {socket}) => {
    const payload = {threadId, clientId, body, urgent, fileIds};
    const {data: storedMessage, error} = await socket.send(sendMessageEvent, payload);
    // After a change of user, the cache is not this sender's.
    if (storedMessage && getState().auth.session?.user.id === message.senderId) {
      dispatch(receiveMessage(threadId, storedMessage));
    }
    return error;
  };
}

/** Makes the next request that `message` needs: one upload, or else the send. Returns its failure. */
export function advanceDelivery(message: QueuedMessage): AppThunk<Promise<ApiFailure | undefined>> {
  const attachment = message.attachments.find(({fileId}) => fileId === undefined);
  return attachment ? uploadAttachment(message, attachment) : sendMessage(message);
}
