import { type ReactNode, useState } from "react";
import { TextInput } from "react-native";
import { typedPageIndex } from "@/rules/typedPage";
import { PINNED, RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { IconButton } from "../ui/Button";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";

interface Props {
  /** From 0. */
  page: number;
  pageCount: number;
  onTurn(page: number): void;
}

/** The last page is followed by the first. A number takes effect as it is typed. */
export function PageTurner({ page, pageCount, onTurn }: Props): ReactNode {
  const { colors, type } = useLook();
  const { words, format } = useWording();
  const text = words.comparison;
  const [typed, setTyped] = useState<string>();
  function step(by: number): void {
    setTyped(undefined);
    onTurn((page + by + pageCount) % pageCount);
  }
  function onType(number: string): void {
    setTyped(number);
    onTurn(typedPageIndex(number, pageCount) ?? page);
  }
  return (
    <Row spreads>
      <IconButton repeats icon="chevron-back" label={text.previous} onPress={() => step(-1)} />
      <Row>
        <Text variant="strong" maxFontSizeMultiplier={PINNED.typeScale}>
          {text.page}
        </Text>
        <TextInput
          aria-label={text.pageNumber}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={PINNED.typeScale}
          value={typed ?? String(page + 1)}
          onChangeText={onType}
          onBlur={() => setTyped(undefined)}
          style={{
            width: SIZE.hero,
            minHeight: SIZE.target,
            borderRadius: RADIUS.row,
            borderWidth: SIZE.line,
            borderColor: colors.outline,
            color: colors.ink.text,
            textAlign: "center",
            fontFamily: type.value.fontFamily,
            fontSize: type.value.fontSize,
          }}
        />
        <Text variant="strong" maxFontSizeMultiplier={PINNED.typeScale}>
          {text.of(format.number(pageCount))}
        </Text>
      </Row>
      <IconButton repeats icon="chevron-forward" label={text.next} onPress={() => step(1)} />
    </Row>
  );
}
