import { useEffect, useState } from 'react';
import { loadImageBytes } from '@/services/files/browserImages';
import type { ImageSource } from './useImageSource';

export function useImageSource(url: string, onError: () => void): ImageSource | null {
  const [loaded, setLoaded] = useState<{ url: string; uri: string } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    let uri = '';
    loadImageBytes(url).then((bytes) => {
      if (!isCurrent) return;
      uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
      setLoaded({ url, uri });
    }, onError);
    return () => {
      isCurrent = false;
      URL.revokeObjectURL(uri);
      setLoaded(null);
    };
  }, [url, onError]);
  return loaded?.url === url ? loaded : null;
}
