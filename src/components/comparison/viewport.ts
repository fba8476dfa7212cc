/** Where zoomed content stands in its frame. It runs on the UI thread, during a gesture. */
import type { PixelSize } from "@/types/ports";

/** A narrow page, such as a long screenshot, may be enlarged until it is this many frames wide. */
const MAX_FRAMES_ACROSS = 8;

/** The offset of the content's centre from the frame's. */
export interface Viewport {
  x: number;
  y: number;
  scale: number;
}

interface Sizes {
  frame: PixelSize;
  /** At a scale of 1. */
  content: PixelSize;
}

export const WHOLE: Viewport = { x: 0, y: 0, scale: 1 };

/** The content never leaves an edge of the frame that it could cover. */
export function moved(
  { x, y, scale }: Viewport,
  byX: number,
  byY: number,
  { frame, content }: Sizes,
): Viewport {
  "worklet";
  const roomX = Math.max(0, (content.width * scale - frame.width) / 2);
  const roomY = Math.max(0, (content.height * scale - frame.height) / 2);
  return {
    x: Math.max(-roomX, Math.min(roomX, x + byX)),
    y: Math.max(-roomY, Math.min(roomY, y + byY)),
    scale,
  };
}

/** What is under the given point of the frame stays there. */
export function zoomed(
  viewport: Viewport,
  factor: number,
  atX: number,
  atY: number,
  sizes: Sizes,
): Viewport {
  "worklet";
  const { frame, content } = sizes;
  const most = MAX_FRAMES_ACROSS * Math.max(frame.width / content.width, 1);
  const scale = Math.max(1, Math.min(viewport.scale * factor, most));
  const growth = scale / viewport.scale - 1;
  const byX = (viewport.x - (atX - frame.width / 2)) * growth;
  const byY = (viewport.y - (atY - frame.height / 2)) * growth;
  return moved({ ...viewport, scale }, byX, byY, sizes);
}
