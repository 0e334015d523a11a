import { useEffect } from 'react';

import { announceMessage } from '../lib/device/screenReader';

/** Reads `message` aloud when it appears or changes, since iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
