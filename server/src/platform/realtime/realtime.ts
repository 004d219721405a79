import type {ServerEventName, ServerEvents} from '@seamlane/contract';
import type {Server} from 'socket.io';
import {isOfficeActor, type Actor} from '../auth/actor';

interface Recipients {
  userIds?: string[];
  staff?: boolean;
}

/** Reaches the sockets of every server process. */
export interface Realtime {
  emit<Name extends ServerEventName>(
    recipients: Recipients,
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  disconnectSessions(sessionIds: string[]): void;
}

const STAFF_ROOM = 'staff';
const getUserRoom = (userId: string) => `user:${userId}`;
const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

export function getActorRooms(actor: Actor): string[] {
  const rooms = [getUserRoom(actor.userId), getSessionRoom(actor.sessionId)];
  return isOfficeActor(actor) ? [...rooms, STAFF_ROOM] : rooms;
}

/** Socket.IO treats an empty room list as every socket, so both methods check for one. */
export function createRealtime(io: Server): Realtime {
  return {
    emit({userIds = [], staff = false}, name, payload) {
      const rooms = [...userIds.map(getUserRoom), ...(staff ? [STAFF_ROOM] : [])];
      if (rooms.length > 0) {
        io.to(rooms).emit<string>(name, payload);
      }
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) {
        io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
      }
    },
  };
}
