/** Gives a platform's own failures the names that the ports promise. */
import { PrepError } from "@/types/errors";

/** Runs a file operation, and throws what `name` makes of its failure. */
export function namingFailures(name: (thrown: unknown) => PrepError): {
  now<T>(work: () => T): T;
  later<T>(work: () => T | Promise<T>): Promise<T>;
} {
  const rethrow = (thrown: unknown): never => {
    throw thrown instanceof PrepError ? thrown : name(thrown);
  };
  return {
    now(work) {
      try {
        return work();
      } catch (thrown) {
        return rethrow(thrown);
      }
    },
    later: (work) => Promise.resolve().then(work).catch(rethrow),
  };
}

type PictureCall<Request> = (request: Request, signal: AbortSignal) => Promise<Uint8Array>;

/** Answers Cancel at once, since an image codec cannot be stopped: its late result is dropped. */
export function pictureCall<Request>(work: PictureCall<Request>): PictureCall<Request> {
  return (request, signal) =>
    new Promise((resolve, reject) => {
      const cancel = (): void => reject(new PrepError("Cancelled"));
      if (signal.aborted) return cancel();
      signal.addEventListener("abort", cancel);
      work(request, signal)
        .then(resolve, (thrown: unknown) => reject(PrepError.from(thrown, "RasterizerFailed")))
        .finally(() => signal.removeEventListener("abort", cancel));
    });
}
