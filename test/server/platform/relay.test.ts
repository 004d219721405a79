import {createServer} from 'node:http';
import {range} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {createOwner} from '../../../dev/support/accounts';
import {createSocketServer} from '../../../server/src/platform/realtime/socketServer';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const server = setUpTestServer();

/** Returns the size of the adapter's NOTIFY payload for `commands`. */
function measurePayload(io, commands) {
  const {uid} = io.of('/').adapter;
  return JSON.stringify({type: 9, data: {packet: ['commands', commands]}, uid, nsp: '/'}).length;
}

test.each([7_000, 8_000])(
  'events of every size near %i bytes cross between servers',
  async boundary => {
    const {settings, logger} = server.context;
    const {io, stop} = createSocketServer(settings.DATABASE_URL, logger);
    io.attach(createServer());
    onTestFinished(() => io.close().then(stop));
    const owner = await createOwner(server);
    const {events} = await connectSocket(server, owner);
    const buildCommands = payload => [
      {type: 'emit', rooms: [`user:${owner.userId}`], name: 'sized', payload},
    ];
    const overheadBytes = measurePayload(io, buildCommands(''));
    const lengths = range(boundary - 20, boundary + 20).map(size => size - overheadBytes);

    // `realtime.emit` would merge these into one payload.
    lengths.forEach(length => io.serverSideEmit('commands', buildCommands('x'.repeat(length))));

    await expect.poll(() => events.map(event => event.payload.length).sort()).toEqual(lengths);
  },
);
