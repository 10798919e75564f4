import { useEffect, useState } from 'react';
import { loadImageBytes } from '@/services/media/browserImages';
import type { ImageSource } from './useImageSource';

export function useImageSource(url: string, onError: () => void): ImageSource | null {
  const [loaded, setLoaded] = useState<{ url: string; uri: string } | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let uri = '';
    function showImage(bytes: ArrayBuffer): void {
      uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
      setLoaded({ url, uri });
    }
    loadImageBytes(url, signal).then(
      (bytes) => signal.aborted || showImage(bytes),
      () => signal.aborted || onError(),
    );
    return () => {
      controller.abort();
      URL.revokeObjectURL(uri);
      setLoaded(null);
    };
  }, [url, onError]);
  return loaded?.url === url ? loaded : null;
}
