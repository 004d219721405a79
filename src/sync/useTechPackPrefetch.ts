import {buildRequest, BYTES_PER_MEGABYTE} from '@seamlane/contract';
import {fileRoutes, type FileVariant} from '@seamlane/contract/files';
import type {TechPackContent} from '@seamlane/contract/tech-packs';
import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../context/servicesContext';
import {usePermission, useSession} from '../context/sessionContext';
import {useSocketEvent} from '../hooks/useSocketEvent';
import {useAppStore} from '../hooks/useStore';
import {
  ACTIVE_TECH_PACKS_TAG,
  techPackApi,
  useListActiveTechPacksQuery,
} from '../services/techPackApi';

/** A larger image is stored as a thumbnail only, to spare mobile data. */
const MAX_FULL_SIZE_BYTES = 2 * BYTES_PER_MEGABYTE;

function listImagePaths({logos, artwork}: TechPackContent): string[] {
  return [...logos, ...artwork]
    .filter(({file}) => file.hasPreview)
    .flatMap(({fileId, file}) => {
      const variants: FileVariant[] =
        file.byteCount > MAX_FULL_SIZE_BYTES ? ['thumbnail'] : ['thumbnail', 'preview'];
      return variants.map(
        variant => buildRequest(fileRoutes.downloadFile, {params: {fileId, variant}}).url,
      );
    });
}

/** Keeps the latest tech pack of each active order, with its images, in the offline cache. */
export function useTechPackPrefetch(): void {
  const store = useAppStore();
  const {token} = useSession();
  const {serverUrl, prefetchImages} = useServices();
  const canReadOrders = usePermission('orders.read');
  const {data, fulfilledTimeStamp} = useListActiveTechPacksQuery(undefined, {skip: !canReadOrders});

  const refreshList = () =>
    store.dispatch(techPackApi.util.invalidateTags([ACTIVE_TECH_PACKS_TAG]));
  useSocketEvent('offer.updated', refreshList);
  useSocketEvent('techPack.updated', refreshList);

  const cacheTechPack = useEffectEvent(async (threadId: string, version: number) => {
    const {initiate, select} = techPackApi.endpoints.getTechPack;
    const input = {params: {threadId}};
    const isOutdated = select(input)(store.getState()).data?.techPack?.version !== version;
    const result = await store.dispatch(
      initiate(input, {subscribe: false, forceRefetch: isOutdated}),
    );
    const paths = result.data?.techPack ? listImagePaths(result.data.techPack.content) : [];
    if (paths.length > 0) {
      await prefetchImages(
        paths.map(path => serverUrl + path),
        {Authorization: `Bearer ${token}`},
      );
    }
  });

  // `fulfilledTimeStamp` changes after each reconnection, which retries a failed download.
  useEffect(() => {
    let isCancelled = false;
    async function cacheSequentially() {
      for (const {threadId, version} of data?.items ?? []) {
        if (!isCancelled) {
          await cacheTechPack(threadId, version);
        }
      }
    }
    void cacheSequentially();
    return () => {
      isCancelled = true;
    };
  }, [data, fulfilledTimeStamp]);
}
