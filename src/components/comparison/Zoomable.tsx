/** A frame whose content can be pinched, dragged and double-tapped, or take buttons and arrow keys. */
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { RADIUS } from "@/theme";
import type { PixelSize } from "@/types/ports";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { moveOnArrows } from "../ui/browser";
import { IconButton } from "../ui/Button";
import { Row } from "../ui/Flex";
import { moved, WHOLE, zoomed } from "./viewport";

const BUTTON_STEP = 2;
const DOUBLE_TAP_SCALE = 3;
/** Of the frame. */
const ARROW_STEP = 0.2;

/** `content` gives the proportions of the children, which are stretched to them. */
export function Zoomable({
  content,
  children,
}: {
  content: PixelSize;
  children: ReactNode;
}): ReactNode {
  const { colors, space } = useLook();
  const text = useWording().words.comparison;
  const [frame, setFrame] = useState<PixelSize>({ width: 0, height: 0 });
  const fit = Math.min(frame.width / content.width, frame.height / content.height);
  const fitted = { width: content.width * fit, height: content.height * fit };
  const bounds = { frame, content: fitted };
  const viewport = useSharedValue(WHOLE);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    viewport.set(zoomed(viewport.get(), scaleChange, focalX, focalY, bounds));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      viewport.set(moved(viewport.get(), changeX, changeY, bounds));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const current = viewport.get();
      viewport.set(current.scale > 1 ? WHOLE : zoomed(current, DOUBLE_TAP_SCALE, x, y, bounds));
    });
  const zoomBy = (factor: number): void =>
    viewport.set(zoomed(viewport.get(), factor, frame.width / 2, frame.height / 2, bounds));
  const lookTowards = (x: number, y: number): void =>
    viewport.set(
      moved(viewport.get(), -x * ARROW_STEP * frame.width, -y * ARROW_STEP * frame.height, bounds),
    );
  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={{ flex: 1 }} {...moveOnArrows(text.arrows, lookTowards)}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }
          style={{ flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" }}
        >
          <Animated.View style={[fitted, placed]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Row
        gap="xxs"
        style={{
          position: "absolute",
          right: space.s,
          bottom: space.s,
          borderRadius: RADIUS.round,
          backgroundColor: colors.card,
        }}
      >
        <IconButton
          repeats
          icon="remove"
          label={text.zoomOut}
          onPress={() => zoomBy(1 / BUTTON_STEP)}
        />
        <IconButton repeats icon="add" label={text.zoomIn} onPress={() => zoomBy(BUTTON_STEP)} />
      </Row>
    </View>
  );
}
