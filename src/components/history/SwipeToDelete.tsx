import { type ReactNode, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

/** A row let go past this share of the window is deleted without a further tap. */
const FULL_SWIPE = 0.55;

interface RedActionProps {
  label: string;
  translation: SharedValue<number>;
  /** Takes the translation's value: Swipeable tells only its actions how far the row has moved. */
  mirror: SharedValue<number>;
  row: SwipeableMethods;
  onDelete(): void;
}

/** A keyboard reaches it with Tab, which slides the row open. */
function RedAction({ label, translation, mirror, row, onDelete }: RedActionProps): ReactNode {
  const { words } = useWording();
  const { space } = useLook();
  useAnimatedReaction(
    () => translation.get(),
    (distance) => mirror.set(distance),
  );
  return (
    <Tappable
      aria-label={label}
      onPress={onDelete}
      onFocus={row.openRight}
      onBlur={row.close}
      style={{ minWidth: SIZE.swipeAction, paddingHorizontal: space.m, alignItems: "center" }}
    >
      <Icon name="trash-outline" ink="onBrand" />
      <Text variant="tag" ink="onBrand" centred>
        {words.history.remove}
      </Text>
    </Tappable>
  );
}

interface Props {
  deleteLabel: string;
  onOpen(): void;
  /** The row has begun to show its Delete button. */
  onSlide(row: SwipeableMethods): void;
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({
  deleteLabel,
  onOpen,
  onSlide,
  onDelete,
  children,
}: Props): ReactNode {
  const { colors, space } = useLook();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  // In a browser, a mouse drag ends in a click on the row.
  const isMoving = useRef(false);
  const red = useAnimatedStyle(() => ({ opacity: offset.get() < -SIZE.line ? 1 : 0 }));
  const swipeable = useRef<SwipeableMethods>(null);
  const willOpen = (): void => {
    if (offset.get() < -width * FULL_SWIPE) {
      onDelete();
    } else if (swipeable.current) {
      onSlide(swipeable.current);
    }
  };

  return (
    <View style={{ borderRadius: RADIUS.row, overflow: "hidden" }}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { left: RADIUS.row, backgroundColor: colors.destructive },
          red,
        ]}
      />
      <Swipeable
        ref={swipeable}
        onSwipeableOpenStartDrag={() => (isMoving.current = true)}
        onSwipeableOpen={() => (isMoving.current = false)}
        onSwipeableClose={() => (isMoving.current = false)}
        onSwipeableWillOpen={willOpen}
        childrenContainerStyle={{ backgroundColor: colors.card }}
        renderRightActions={(_, translation, row) => (
          <RedAction
            label={deleteLabel}
            translation={translation}
            mirror={offset}
            row={row}
            onDelete={onDelete}
          />
        )}
      >
        <Tappable
          accessibilityActions={[{ name: "delete", label: deleteLabel }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && onDelete()
          }
          onPress={() => !isMoving.current && offset.get() > -SIZE.line && onOpen()}
          style={{ padding: space.m, borderRadius: RADIUS.row }}
        >
          {children}
        </Tappable>
      </Swipeable>
    </View>
  );
}
