import type { ReactElement } from 'react';
import type { PictureProps } from './Picture';

export function Picture({ source, fit, label = '', onError }: PictureProps): ReactElement {
  const style = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit } as const;
  return (
    <img src={source.uri} alt={label} decoding="async" draggable={false} onError={onError} style={style} />
  );
}
