import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const FRAME_INTERVAL_MS = 120;

// The library's default location is a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** Shows the rear camera in `video` until it reads a code. Resolves to null once `signal` aborts. */
export async function scanCamera(
  video: HTMLVideoElement,
  signal: AbortSignal,
): Promise<string | null> {
  const detector = new BarcodeDetector({ formats: ['qr_code', 'code_128'] });
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  try {
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      const [barcode] = await detector.detect(video);
      if (barcode && !signal.aborted) {
        return barcode.rawValue;
      }
      await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
    return null;
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}
