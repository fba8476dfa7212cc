import { type ReactNode, useMemo, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import type { Question } from "@/store/thunks/questions";
import { type Reply, useAnswer } from "@/store/useAnswer";
import type { Comparison, Detail, PageImage, Side } from "@/types/comparison";
import { Failure } from "../Failure";
import { useWording } from "../hooks/useWording";
import { Waiting } from "../ui/Notes";
import { Centred } from "./Centred";
import { Zoomable } from "./Zoomable";

function usePageImage(
  { draw }: Comparison,
  page: number,
  side: Side,
  detail: Detail,
  isWanted: boolean,
): Reply<PageImage> {
  const question = useMemo(
    (): Question<PageImage> => (signal) => () => draw(page, side, signal, detail),
    [draw, page, side, detail],
  );
  return useAnswer(isWanted ? question : null);
}

interface Props {
  comparison: Comparison;
  page: number;
  side: Side;
}

/** Both sides lie on top of each other in one zoom, so that switching keeps the place. */
export function ComparedPage({ comparison, page, side }: Props): ReactNode {
  const { words, format } = useWording();
  const text = words.comparison;
  // The side that shows is sketched and then drawn, and the other while it is being looked at.
  const [firstSide] = useState(side);
  const otherSide = firstSide === "copy" ? "original" : "copy";
  const sketch = usePageImage(comparison, page, firstSide, "sketch", true);
  const full = usePageImage(comparison, page, firstSide, "full", sketch.state !== "waiting");
  const other = usePageImage(comparison, page, otherSide, "full", full.state !== "waiting");
  const first = full.state === "waiting" ? sketch : full;
  const shown = side === firstSide ? first : other;

  if (shown.state === "failed") {
    return (
      <Centred>
        <Failure error={shown.error} />
      </Centred>
    );
  }
  // The sketch stays underneath, as the full image takes a moment to appear.
  const visible = side === firstSide ? [sketch, full] : [other];
  const images = [sketch, full, other].flatMap((reply) =>
    reply.state === "answered" ? [{ ...reply.answer, isShown: visible.includes(reply) }] : [],
  );
  const waiting = (
    <Centred>
      <Waiting text={text.drawing} />
    </Centred>
  );
  if (!images[0]) {
    return waiting;
  }
  return (
    <Zoomable content={images[0]}>
      <View
        accessible
        role="img"
        aria-label={text.pageOf[side](format.number(page + 1))}
        style={StyleSheet.absoluteFill}
      >
        {images.map((image, index) => (
          <Image
            key={index}
            aria-hidden
            source={{ uri: image.uri }}
            // Android would otherwise decode it at the size of the view, and zooming would show nothing more.
            resizeMethod="none"
            fadeDuration={0}
            style={[StyleSheet.absoluteFill, { opacity: image.isShown ? 1 : 0 }]}
          />
        ))}
      </View>
      {shown.state === "waiting" && waiting}
    </Zoomable>
  );
}
