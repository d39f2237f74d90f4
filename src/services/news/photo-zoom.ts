const MAX_SCALE = 4;

interface Size {
  width: number;
  height: number;
}

/** The offsets are in points from the frame's center. */
export type PhotoZoom = { scale: number; x: number; y: number };

export const NO_ZOOM: PhotoZoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  const maxOffset = Math.max(0, overflow / 2);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Keeps the edges of a photo that `frame` contains at scale 1 from moving into the frame. */
export function clampZoom(
  { scale, x, y }: PhotoZoom,
  frame: Size,
  aspectRatio: number,
): PhotoZoom {
  'worklet';
  const width = scale * Math.min(frame.width, frame.height * aspectRatio);
  return {
    scale,
    x: clampOffset(x, width - frame.width),
    y: clampOffset(y, width / aspectRatio - frame.height),
  };
}

/** Multiplies the scale by `factor`, keeping the position (`focusX`, `focusY`) stationary. */
export function scaleZoom(
  from: PhotoZoom,
  factor: number,
  focusX: number,
  focusY: number,
): PhotoZoom {
  'worklet';
  const scale = Math.min(Math.max(from.scale * factor, 1), MAX_SCALE);
  const ratio = scale / from.scale;
  return {
    scale,
    x: focusX - (focusX - from.x) * ratio,
    y: focusY - (focusY - from.y) * ratio,
  };
}
