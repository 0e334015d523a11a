import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useSession } from '../contexts/SessionContext';

/** How expo-image loads, and then caches, an image that our server keeps. */
export function useMediaSource(mediaId: string | null | undefined): ImageSource | undefined {
  const { api } = useSession();
  return useMemo(() => {
    if (!mediaId) return undefined;
    return { uri: api.buildUrl(`/media/${mediaId}`), headers: api.buildHeaders(), cacheKey: mediaId };
  }, [api, mediaId]);
}
