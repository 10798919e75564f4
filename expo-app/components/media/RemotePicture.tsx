import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useImageSource } from '@/hooks/media/useImageSource';
import { Picture, type PictureProps } from './Picture';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

interface RemotePictureProps extends Pick<PictureProps, 'fit' | 'label'> {
  /** A photo's `url` or `thumbUrl`. */
  url: string;
}

function LoadAttempt({
  url,
  onError,
  ...props
}: RemotePictureProps & { onError: () => void }): ReactElement | null {
  const source = useImageSource(url, onError);
  return source && <Picture source={source} onError={onError} {...props} />;
}

/** An image from our server, requested again with a backoff for as long as it fails and is on screen. */
export function RemotePicture(props: RemotePictureProps): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  useEffect(() => {
    if (!hasFailed) return undefined;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      setHasFailed(false);
      setRetryCount(retryCount + 1);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [hasFailed, retryCount]);
  return <LoadAttempt key={retryCount} onError={handleError} {...props} />;
}
