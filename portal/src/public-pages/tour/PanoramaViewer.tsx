/// <reference types="pannellum" />
import 'pannellum/build/pannellum.css';
import 'pannellum/build/pannellum.js';
import { useEffect, useRef, type ReactElement } from 'react';
import './panorama-viewer.css';

const ROTATION_DEGREES_PER_SECOND = -2;
const PORTRAIT_FIELD_OF_VIEW = 62;
const LANDSCAPE_FIELD_OF_VIEW = 100;

const strings = {
  loadingLabel: 'Carregando…',
  fileAccessError: 'A imagem não carregou. Confira a internet e abra de novo.',
  genericWebGLError: 'Este aparelho não consegue mostrar imagens em 360°.',
  textureSizeError: 'Esta imagem é grande demais para este aparelho.',
  unknownError: 'Não foi possível abrir o tour. Tente de novo.',
};

interface PanoramaViewerProps {
  name: string;
  url: string;
}

/** Fills its parent with an equirectangular image. */
export function PanoramaViewer({
  name,
  url,
}: PanoramaViewerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const container = containerRef.current!;
    const isPortrait = container.clientHeight > container.clientWidth;
    const isMotionReduced = matchMedia(
      '(prefers-reduced-motion: reduce)',
    ).matches;
    const viewer = pannellum.viewer(container, {
      panorama: url,
      autoLoad: true,
      autoRotate: isMotionReduced ? 0 : ROTATION_DEGREES_PER_SECOND,
      hfov: isPortrait ? PORTRAIT_FIELD_OF_VIEW : LANDSCAPE_FIELD_OF_VIEW,
      minHfov: 35,
      showControls: false,
      strings,
    });
    return () => viewer.destroy();
  }, [url]);

  return (
    <div
      ref={containerRef}
      style={{ height: '100%' }}
      role="img"
      aria-label={`${name} em 360°`}
    />
  );
}
