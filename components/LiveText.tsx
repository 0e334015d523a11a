import { useEffect, useRef, type ComponentProps } from 'react';

import { announceMessage } from '../lib/device/screenReader';
import { AppText } from './AppText';

/** Text that a screen reader speaks when it changes. `aria-live` would do that on Android only. */
export function LiveText(props: ComponentProps<typeof AppText> & { children: string }) {
  const text = props.children;
  const previousText = useRef(text);

  useEffect(() => {
    if (text !== previousText.current) announceMessage(text);
    previousText.current = text;
  }, [text]);

  return <AppText {...props} />;
}
