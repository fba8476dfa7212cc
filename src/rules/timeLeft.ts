/** How long a job still needs, coarse enough that the figure does not flicker. */

/** Before this, the start of a job weighs too much for its pace to mean anything. */
const SETTLED = { elapsedMs: 1_500, fraction: 0.03 };

export interface TimeLeft {
  count: number;
  unit: "seconds" | "minutes";
}

export function timeLeft(fraction: number, elapsedMs: number): TimeLeft | null {
  if (elapsedMs < SETTLED.elapsedMs || fraction < SETTLED.fraction) {
    return null;
  }
  const exactSeconds = (elapsedMs / 1_000) * ((1 - fraction) / fraction);
  const seconds = Math.max(1, Math.ceil(exactSeconds / 5)) * 5;
  return seconds < 60
    ? { count: seconds, unit: "seconds" }
    : { count: Math.round(seconds / 60), unit: "minutes" };
}
