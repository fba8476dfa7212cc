import { type Remote, wrap } from "comlink";

export interface RunningWorker<Api> {
  /** Rejects if the worker crashes, where a bare call would wait for ever. */
  call<T>(work: (api: Remote<Api>) => Promise<T>): Promise<T>;
  end(): void;
}

/** The script is a blob, so that a worker starts with the network off. */
export function startWorker<Api>(script: Blob): RunningWorker<Api> {
  const address = URL.createObjectURL(script);
  const worker = new Worker(address);
  const api = wrap<Api>(worker);
  return {
    call: (work) =>
      new Promise((resolve, reject) => {
        worker.addEventListener("error", reject);
        work(api)
          .then(resolve, reject)
          .finally(() => worker.removeEventListener("error", reject));
      }),
    end() {
      worker.terminate();
      URL.revokeObjectURL(address);
    },
  };
}
