import {createSlice, prepareAutoBatched, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiFailure} from '@seamlane/contract';
import type {UploadKind} from '@seamlane/contract/files';
import {partition} from 'es-toolkit';
import type {LocalFile} from '../../models/services';
import {signedOut} from './authSlice';

/** Everything in the outbox belongs to the user `senderId`. */
interface OutboxEntry {
  senderId: string;
  threadId: string;
}

/** A file whose content is in the file store under `key`. */
export interface Attachment extends OutboxEntry, Omit<LocalFile, 'uri'> {
  key: string;
  kind: UploadKind;
  /** Set once the upload has finished. */
  fileId?: string;
}

export interface QueuedMessage extends OutboxEntry {
  clientId: string;
  body: string;
  urgent: boolean;
  createdAt: string;
  attachments: Attachment[];
  uploadedPercent?: number;
  /** The server's refusal. The message is not sent again until the user retries it. */
  failure?: ApiFailure;
}

export interface OutboxState {
  /** In the order of sending. */
  messages: QueuedMessage[];
  /** Attached in a composer, and not sent yet. */
  stagedAttachments: Attachment[];
}

const initialState: OutboxState = {messages: [], stagedAttachments: []};

type MessageUpdate = Pick<QueuedMessage, 'clientId'> & Partial<QueuedMessage>;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    attachmentStaged(state, {payload: attachment}: PayloadAction<Attachment>) {
      state.stagedAttachments.push(attachment);
    },
    attachmentUnstaged(state, {payload: key}: PayloadAction<string>) {
      state.stagedAttachments = state.stagedAttachments.filter(staged => staged.key !== key);
    },
    /** The message takes the attachments that are staged in its thread. */
    messageQueued(state, {payload}: PayloadAction<Omit<QueuedMessage, 'attachments'>>) {
      const [attachments, otherAttachments] = partition(state.stagedAttachments, staged =>
        isSameChat(staged, payload),
      );
      state.messages.push({...payload, attachments});
      state.stagedAttachments = otherAttachments;
    },
    queuedMessageUpdated(state, {payload}: PayloadAction<MessageUpdate>) {
      const message = state.messages.find(({clientId}) => clientId === payload.clientId);
      if (message) {
        Object.assign(message, payload);
      }
    },
    messageRetried(state, {payload: clientId}: PayloadAction<string>) {
      const message = state.messages.find(queued => queued.clientId === clientId);
      if (message) {
        delete message.failure;
        // The server deletes an upload that no message has referred to for a day.
        message.attachments.forEach(attachment => delete attachment.fileId);
      }
    },
    /** Batched like RTK Query's own updates, so an acknowledgement renders with the next frame. */
    messageDequeued: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, {payload: clientId}: PayloadAction<string>) {
        const index = state.messages.findIndex(queued => queued.clientId === clientId);
        if (index !== -1) {
          state.messages.splice(index, 1);
        }
      },
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, {payload: {userId}}) => {
      const belongsToOtherUser = (entry: OutboxEntry) => entry.senderId !== userId;
      state.messages = state.messages.filter(belongsToOtherUser);
      state.stagedAttachments = state.stagedAttachments.filter(belongsToOtherUser);
    }),
});

export function isSameChat(left: OutboxEntry, right: OutboxEntry): boolean {
  return left.senderId === right.senderId && left.threadId === right.threadId;
}

export const {
  attachmentStaged,
  attachmentUnstaged,
  messageQueued,
  queuedMessageUpdated,
  messageRetried,
  messageDequeued,
} = outboxSlice.actions;
