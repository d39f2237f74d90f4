import type { LiveListener } from './push-gateway';

/** Implements `PushGateway.connect`. The token is the first message, so that no URL holds it. */
export function openLiveSocket(
  apiUrl: string,
  deviceToken: string,
  listener: LiveListener,
): () => void {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
  socket.onopen = () => socket.send(JSON.stringify({ deviceToken }));
  socket.onmessage = event => listener.onMessage(JSON.parse(event.data));
  socket.onclose = event => listener.onClose(event.code);

  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
