import type { ReactNode } from "react";
import { Modal, ScrollView } from "react-native";
import { SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { Button } from "./Button";
import { Card } from "./Card";
import { Row } from "./Flex";
import { Text } from "./Text";

interface Props {
  question: string;
  consequence: string;
  confirm: string;
  onAnswer(isConfirmed: boolean): void;
}

/** Asks before something is destroyed. React Native's Alert does nothing in a browser. */
export function Confirmation({ question, consequence, confirm, onAnswer }: Props): ReactNode {
  const { colors, space } = useLook();
  const { words } = useWording();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={{
          flexGrow: 1,
          alignItems: "center",
          justifyContent: "center",
          padding: space.xl,
        }}
      >
        <Card gap="l" style={{ width: "100%", maxWidth: SIZE.dialog, padding: space.xl }}>
          <Text variant="hero" headingLevel={1}>
            {question}
          </Text>
          <Text>{consequence}</Text>
          <Row wraps>
            <Button kind="secondary" label={words.shell.stop} onPress={() => onAnswer(false)} />
            <Button kind="destructive" label={confirm} onPress={() => onAnswer(true)} />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}
