import { useEffect } from 'react';

import { prefetchPhoto } from '../services/photoService';
import { useContentStore } from '../stores/contentStore';
import { useNetworkStore } from '../stores/networkStore';
import { listOfflineImageKeys } from '../utils/wisdomList';
import { useToday } from './useToday';
import { useToken } from './useToken';

/** Caches the wisdom photos, so that they appear offline. */
export function useWisdomPhotoPrefetch(): void {
  const items = useContentStore((state) => state.wisdom);
  const isOnline = useNetworkStore((state) => state.isOnline);
  const today = useToday();
  const token = useToken();

  useEffect(() => {
    if (isOnline && token !== null) {
      // A photo that fails here is requested again when it is shown.
      void Promise.allSettled(
        listOfflineImageKeys(items, today).map((key) => prefetchPhoto(key, token)),
      );
    }
  }, [items, isOnline, today, token]);
}
