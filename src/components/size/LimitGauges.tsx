import type { ReactNode } from "react";
import { View } from "react-native";
import { mailEncodingMayExceed } from "@/rules/sizeAdvisor";
import { LIMIT_KINDS, limitTarget } from "@/rules/target";
import { sizeVerdict } from "@/rules/verdicts";
import { selectSettings } from "@/store/slices/preferences";
import { useAppSelector } from "@/store/store";
import { RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { VERDICT_TONES } from "../symbols";
import { Column } from "../ui/Flex";
import { NoteLine } from "../ui/Notes";
import { Text } from "../ui/Text";

export const LIMIT_KEYS = ["emailLimitMB", "uploadLimitMB"] as const;
/** Keeps the mark of the larger limit off the end of its bar. */
const HEADROOM = 1.08;

/** A size drawn against both limits, on one scale. */
export function LimitGauges({ bytes }: { bytes: number }): ReactNode {
  const { colors } = useLook();
  const { words, format } = useWording();
  const limits = useAppSelector(selectSettings);
  const targets = LIMIT_KINDS.map((kind) => limitTarget(kind, limits));
  const scale = Math.max(bytes, ...targets.map((target) => target.bytes * HEADROOM));
  const share = (part: number): `${number}%` => `${(part / scale) * 100}%`;
  const bar = { height: SIZE.bar, borderRadius: RADIUS.round };
  // Of a file that is over, only the excess is coloured.
  const allowance = {
    position: "absolute",
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.fill.neutral,
  } as const;
  const mark = {
    position: "absolute",
    width: SIZE.strongLine,
    height: "100%",
    backgroundColor: colors.ink.text,
  } as const;

  return (
    <>
      {targets.map((target) => {
        const verdict = sizeVerdict(bytes, target.bytes);
        const tone = VERDICT_TONES[verdict];
        const limit = share(target.bytes);
        const fill = {
          width: share(bytes),
          minWidth: SIZE.bar,
          backgroundColor: colors.fill[tone],
        };
        return (
          <Column key={target.kind} gap="xs">
            <NoteLine tone={tone} text={words.size.fit[verdict](format.namedTarget(target))} />
            <View aria-hidden style={{ height: SIZE.limitMark, justifyContent: "center" }}>
              <View style={[bar, { backgroundColor: colors.border }]}>
                <View style={[bar, fill]} />
                {verdict === "over" && <View style={[bar, allowance, { width: limit }]} />}
              </View>
              <View style={[mark, { left: limit }]} />
            </View>
          </Column>
        );
      })}
      {mailEncodingMayExceed(bytes, limits) && (
        <Text variant="caption" ink="muted">
          {words.size.mailEncoding}
        </Text>
      )}
    </>
  );
}
