import type {Page} from '@playwright/test';
import {waitUntil} from './waitUntil';

const SOCKET_IO_CONNECT_PACKET = '40';

const trafficByPage = new WeakMap();

/** Starts recording the requests and the socket of `page`. Call it before the first navigation. */
export function recordTraffic(page: Page) {
  const traffic = {pendingRequests: new Set(), hasSocketConnected: false};
  trafficByPage.set(page, traffic);
  page.on('request', request => traffic.pendingRequests.add(request));
  page.on('requestfinished', request => traffic.pendingRequests.delete(request));
  page.on('requestfailed', request => traffic.pendingRequests.delete(request));
  // A request that a navigation interrupts emits neither event.
  page.on('framenavigated', () => traffic.pendingRequests.clear());
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) => {
      traffic.hasSocketConnected ||= String(payload).startsWith(SOCKET_IO_CONNECT_PACKET);
    }),
  );
}

export function hasPendingRequests(page: Page) {
  return trafficByPage.get(page).pendingRequests.size > 0;
}

/** Resolves once the server has accepted a socket of `page`. */
export function waitForSocket(page: Page) {
  return waitUntil(() => trafficByPage.get(page).hasSocketConnected);
}
