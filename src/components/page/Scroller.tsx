import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { useLook } from "../hooks/useLook";

/** The share of the scroller's height that may go out of view while its top is kept. */
const TOP_SHARE = 0.15;

/** It is a new function whenever the scroller's height changes. */
const Reveal = createContext<(view: View, keepsTop: boolean) => void>(() => undefined);

/** A page's content: topics in one column. */
export function Scroller({
  isCentred,
  children,
}: {
  isCentred?: boolean;
  children: ReactNode;
}): ReactNode {
  const { space, margins } = useLook();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);

  const reveal = useCallback(
    (view: View, keepsTop: boolean) => {
      // With the keyboard open, the field that is being typed in comes first.
      if (!content.current || height === 0 || Keyboard.isVisible()) {
        return;
      }
      view.measureLayout(content.current, (_x, top, _width, viewHeight) => {
        const y = Math.min(top, top + viewHeight + space.xs - height);
        if (y > offset.current && !(keepsTop && y > height * TOP_SHARE)) {
          scroller.current?.scrollTo({ y });
        }
      });
    },
    [height, space.xs],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={isCentred && { flexGrow: 1, justifyContent: "center" }}
    >
      <View
        ref={content}
        collapsable={false}
        style={[margins, { gap: space.xl, paddingTop: space.s, paddingBottom: space.xl }]}
      >
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

interface AboveFooterProps {
  isOn: boolean;
  /** The top of the page matters more, so it scrolls only a little or not at all. */
  keepsTop: boolean;
  children: ReactNode;
}

/** While on, the page scrolls just far enough for the footer not to cover its children. */
export function AboveFooter({ isOn, keepsTop, children }: AboveFooterProps): ReactNode {
  const reveal = use(Reveal);
  const view = useRef<View>(null);
  useEffect(() => {
    if (isOn && view.current) {
      reveal(view.current, keepsTop);
    }
  }, [isOn, keepsTop, reveal]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
