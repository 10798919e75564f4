import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Lightbox from 'yet-another-react-lightbox';
import Inline from 'yet-another-react-lightbox/plugins/inline';
import Zoom from 'yet-another-react-lightbox/plugins/zoom';
import 'yet-another-react-lightbox/styles.css';
import { getImageFrame, type GalleryImage, type GalleryProps } from './gallery';
import { MAX_ZOOM, ZoomButtons } from './ZoomButtons';

declare module 'yet-another-react-lightbox' {
  interface SlideTypes {
    content: GalleryImage & { type: 'content' };
  }
}

const PLUGINS = [Inline, Zoom];

export default function BrowserGallery({ images, index, onIndexChange }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const slides = useMemo(() => images.map((image) => ({ ...image, type: 'content' as const })), [images]);
  return (
    <Lightbox
      plugins={PLUGINS}
      slides={slides}
      index={index}
      on={{ view: (view) => onIndexChange?.(view.index) }}
      inline={{ style: { position: 'absolute', inset: 0 } }}
      styles={{ container: { backgroundColor: 'transparent' } }}
      carousel={{ finite: true, preload: 1, padding: 0, spacing: 16 }}
      controller={{ focus: true, touchAction: 'none' }}
      zoom={{ supports: ['content'], maxZoom: MAX_ZOOM, scrollToZoom: true }}
      labels={{
        Slide: t('photos.photo'),
        Carousel: t('sections.photos'),
        'Photo gallery': t('sections.photos'),
        '{index} of {total}': '{index}',
      }}
      render={{
        slide: ({ slide, rect }) =>
          slide.type === 'content' && (
            <div style={{ position: 'relative', ...getImageFrame(slide, rect) }}>{slide.content}</div>
          ),
        buttonZoom: ({ zoom, changeZoom }) => <ZoomButtons zoom={zoom} onChange={changeZoom} />,
        buttonPrev: () => null,
        buttonNext: () => null,
      }}
    />
  );
}
