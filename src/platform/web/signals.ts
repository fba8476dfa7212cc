/** Teaches comlink to carry an AbortSignal. Both sides of a worker import it. */
import { type TransferHandler, transferHandlers } from "comlink";

const handler: TransferHandler<AbortSignal, { aborted: boolean; port: MessagePort }> = {
  canHandle: (value) => value instanceof AbortSignal,
  serialize(signal) {
    const { port1, port2 } = new MessageChannel();
    signal.addEventListener("abort", () => port1.postMessage(null));
    return [{ aborted: signal.aborted, port: port2 }, [port2]];
  },
  deserialize({ aborted, port }) {
    const controller = new AbortController();
    if (aborted) {
      controller.abort();
    }
    port.onmessage = () => controller.abort();
    return controller.signal;
  },
};

transferHandlers.set("AbortSignal", handler);
