import { router, useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppSelector } from "@/store/store";
import { PINNED, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { nameDocument } from "../ui/browser";
import { Column, Row } from "../ui/Flex";
import { FloatingButton } from "../ui/FloatingButton";
import { Text } from "../ui/Text";
import { KeyboardRoom } from "./KeyboardRoom";
import { ProblemBar } from "./ProblemBar";

interface Props {
  title: string;
  hasBack?: boolean;
  /** Buttons that float over the content, in place of the title. */
  floating?: ReactNode;
  /** The main action, which stays in reach. */
  footer?: ReactNode;
  ground?: "screen" | "groupedScreen";
  children: ReactNode;
}

/** The frame of every screen: safe areas, the title, the last failure and the main action. */
export function Page({
  title,
  hasBack,
  floating,
  footer,
  ground = "screen",
  children,
}: Props): ReactNode {
  const { colors, space, margins } = useLook();
  const { words, language } = useWording();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const problem = useAppSelector((state) => (isFocused ? state.activity.problem : null));

  useEffect(() => {
    if (isFocused) nameDocument(title, language);
  }, [isFocused, title, language]);

  const header = { ...margins, paddingVertical: space.s, minHeight: SIZE.header };
  const overlay = {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: "box-none",
  } as const;
  const rule = { borderTopWidth: footer ? SIZE.line : 0, borderColor: colors.border };
  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        backgroundColor: colors[ground],
      }}
    >
      <KeyboardRoom>
        <View style={{ flex: 1 }}>
          {floating ? (
            <Row spreads style={[header, overlay]}>
              {floating}
            </Row>
          ) : (
            <Row style={header}>
              {hasBack && (
                <FloatingButton
                  icon="chevron-back"
                  label={words.shell.goBack}
                  onPress={router.back}
                />
              )}
              <Text variant="title" headingLevel={1} maxFontSizeMultiplier={PINNED.typeScale}>
                {title}
              </Text>
            </Row>
          )}
          {children}
        </View>
      </KeyboardRoom>
      {(problem || footer) && (
        <Column style={[margins, rule, { paddingVertical: space.m }]}>
          {problem && <ProblemBar problem={problem} />}
          {footer}
        </Column>
      )}
    </View>
  );
}
