import { router, useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { selectHeldArrivals } from "@/store/slices/arrivals";
import { useAppSelector } from "@/store/store";
import { PINNED, SIZE } from "@/theme";
import { WaitingFiles } from "../arrivals/WaitingFiles";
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
  /** Round buttons, in place of the title. */
  buttons?: ReactNode;
  /** The main action, which stays in reach. */
  footer?: ReactNode;
  ground?: "screen" | "groupedScreen";
  children: ReactNode;
}

/** The frame of every screen: safe areas, the title, waiting files, the last failure and the main action. */
export function Page({
  title,
  hasBack,
  buttons,
  footer,
  ground = "screen",
  children,
}: Props): ReactNode {
  const { colors, space, margins } = useLook();
  const { words, language } = useWording();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const problem = useAppSelector((state) => (isFocused ? state.activity.problem : null));
  const waiting = useAppSelector(selectHeldArrivals);
  const nextFile = isFocused ? waiting[0] : undefined;

  useEffect(() => {
    if (isFocused) {
      nameDocument(title, language);
    }
  }, [isFocused, title, language]);

  const header = { ...margins, paddingVertical: space.s, minHeight: SIZE.header };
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
          {buttons ? (
            <Row spreads style={header}>
              {buttons}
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
      {(nextFile || problem || footer) && (
        <Column style={[margins, rule, { paddingVertical: space.m }]}>
          {nextFile && <WaitingFiles next={nextFile} count={waiting.length} />}
          {problem && <ProblemBar problem={problem} />}
          {footer}
        </Column>
      )}
    </View>
  );
}
