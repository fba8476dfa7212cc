import { type ReactNode, useMemo, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import type { Question } from "@/store/thunks/questions";
import { type Reply, useAnswer } from "@/store/useAnswer";
import type { Comparison, PageImage, Side } from "@/types/comparison";
import { Failure } from "../Failure";
import { useWording } from "../hooks/useWording";
import { Waiting } from "../ui/Notes";
import { Centred } from "./Centred";
import { Zoomable } from "./Zoomable";

function usePageImage(
  { draw }: Comparison,
  page: number,
  side: Side,
  isWanted: boolean,
): Reply<PageImage> {
  const question = useMemo(
    (): Question<PageImage> => (signal) => () => draw(page, side, signal),
    [draw, page, side],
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
  // The side that shows is drawn first, and the other while it is being looked at.
  const [firstSide] = useState(side);
  const otherSide = firstSide === "copy" ? "original" : "copy";
  const first = usePageImage(comparison, page, firstSide, true);
  const other = usePageImage(comparison, page, otherSide, first.state !== "waiting");
  const shown = side === firstSide ? first : other;

  if (shown.state === "failed") {
    return (
      <Centred>
        <Failure error={shown.error} />
      </Centred>
    );
  }
  const images = [first, other].flatMap((reply) => (reply.state === "answered" ? [reply] : []));
  const waiting = (
    <Centred>
      <Waiting text={text.drawing} />
    </Centred>
  );
  if (!images[0]) {
    return waiting;
  }
  return (
    <Zoomable content={images[0].answer}>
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
            source={{ uri: image.answer.uri }}
            // Android would otherwise decode it at the size of the view, and zooming would show nothing more.
            resizeMethod="none"
            fadeDuration={0}
            style={[StyleSheet.absoluteFill, { opacity: image === shown ? 1 : 0 }]}
          />
        ))}
      </View>
      {shown.state === "waiting" && waiting}
    </Zoomable>
  );
}
