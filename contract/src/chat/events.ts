export interface ChatServerEvents {
  'message.created': {threadId: string; seq: number};
  'thread.read': {threadId: string; seq: number};
}
