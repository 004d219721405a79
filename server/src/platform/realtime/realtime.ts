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

type Command =
  | {type: 'emit'; rooms: string[]; name: string; payload: unknown}
  | {type: 'disconnect'; rooms: string[]}
  | {type: 'reconnect'};

/** NOTIFY serializes commits, so one carries all the commands of this interval. */
const RELAY_INTERVAL_MS = 25;

const STAFF_ROOM = 'staff';
const getUserRoom = (userId: string) => `user:${userId}`;
const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

export function getActorRooms(actor: Actor): string[] {
  const rooms = [getUserRoom(actor.userId), getSessionRoom(actor.sessionId)];
  return isOfficeActor(actor) ? [...rooms, STAFF_ROOM] : rooms;
}

function applyCommand(io: Server, command: Command) {
  if (command.type === 'reconnect') {
    io.sockets.sockets.forEach(socket => socket.conn.close());
    return;
  }
  // Socket.IO treats an empty room list as every socket.
  if (command.rooms.length === 0) {
    return;
  }
  const sockets = io.local.to(command.rooms);
  if (command.type === 'emit') {
    sockets.emit(command.name, command.payload);
  } else {
    sockets.disconnectSockets(true);
  }
}

/** Applies each call to this process's sockets at once, and relays it to the other processes. */
export function createRealtime(io: Server) {
  const pendingCommands: Command[] = [];
  let relayTimer: NodeJS.Timeout | undefined;

  function relayCommands() {
    clearTimeout(relayTimer);
    relayTimer = undefined;
    io.serverSideEmit('commands', pendingCommands.splice(0));
  }

  function dispatchCommand(command: Command) {
    applyCommand(io, command);
    pendingCommands.push(command);
    relayTimer ??= setTimeout(relayCommands, RELAY_INTERVAL_MS);
  }

  io.on('commands', (commands: Command[]) =>
    commands.forEach(command => applyCommand(io, command)),
  );

  const realtime: Realtime = {
    emit({userIds = [], staff = false}, name, payload) {
      const rooms = [...userIds.map(getUserRoom), ...(staff ? [STAFF_ROOM] : [])];
      dispatchCommand({type: 'emit', rooms, name, payload});
    },
    disconnectSessions: sessionIds =>
      dispatchCommand({type: 'disconnect', rooms: sessionIds.map(getSessionRoom)}),
  };
  return {
    realtime,
    relayCommands,
    /** Makes every client reconnect and catch up, after events may have been lost. */
    reconnectClients: () => dispatchCommand({type: 'reconnect'}),
  };
}
