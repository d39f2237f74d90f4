import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';

interface CameraScannerProps {
  onCode: (code: string) => void;
  onClose: () => void;
}

export function CameraScanner({
  onCode,
  onClose,
}: CameraScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const reportCode = useEffectEvent(onCode);

  useEffect(() => {
    const video = videoRef.current!;
    const controller = new AbortController();
    // The decoder is large, and a partner with a USB scanner never needs it.
    import('./scan-camera')
      .then(({ scanCamera }) => scanCamera(video, controller.signal))
      .then(
        code => code !== null && reportCode(code),
        () => setHasFailed(true),
      );
    return () => controller.abort();
  }, []);

  return (
    <>
      {hasFailed ? (
        <p role="alert" className="notice warning">
          Não foi possível usar a câmera. Permita o acesso nas configurações do
          navegador e tente de novo.
        </p>
      ) : (
        <video
          ref={videoRef}
          className="viewfinder"
          aria-label="Imagem da câmera"
          muted
          playsInline
        />
      )}
      <button className="button secondary" onClick={onClose}>
        Fechar câmera
      </button>
    </>
  );
}
