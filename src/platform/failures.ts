/** Gives a platform's own failures the names that the ports promise. */
import { PrepError } from "@/types/errors";

/** Runs a file operation, and throws what `name` makes of its failure. */
export function namingFailures(name: (thrown: unknown) => PrepError): {
  named<T>(work: () => T): T;
  namedAsync<T>(work: () => T | Promise<T>): Promise<T>;
} {
  const rethrow = (thrown: unknown): never => {
    throw thrown instanceof PrepError ? thrown : name(thrown);
  };
  return {
    named(work) {
      try {
        return work();
      } catch (thrown) {
        return rethrow(thrown);
      }
    },
    namedAsync: (work) => Promise.resolve().then(work).catch(rethrow),
  };
}

type RasterizerCall<Request, Result> = (request: Request, signal: AbortSignal) => Promise<Result>;

/** Answers Cancel at once, since an image codec cannot be stopped: its late result is dropped. */
export function rasterizerCall<Request, Result>(
  work: RasterizerCall<Request, Result>,
): RasterizerCall<Request, Result> {
  return (request, signal) =>
    new Promise((resolve, reject) => {
      const cancel = (): void => reject(new PrepError("Cancelled"));
      if (signal.aborted) {
        return cancel();
      }
      signal.addEventListener("abort", cancel);
      work(request, signal)
        .then(resolve, (thrown: unknown) => reject(PrepError.from(thrown, "RasterizerFailed")))
        .finally(() => signal.removeEventListener("abort", cancel));
    });
}
