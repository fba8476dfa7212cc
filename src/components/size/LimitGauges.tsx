import type { ReactNode } from "react";
import { View } from "react-native";
import type { Fit } from "@/rules/forecastAdvice";
import { mailEncodingMayExceed } from "@/rules/sizeAdvisor";
import { megabytesToBytes } from "@/rules/sizes";
import { sizeFit } from "@/rules/verdicts";
import { selectSettings } from "@/store/slices/preferences";
import { useAppSelector } from "@/store/store";
import { RADIUS, SIZE } from "@/theme";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { VERDICT_TONES } from "../symbols";
import { Column } from "../ui/Flex";
import { Point } from "../ui/Notes";
import { Text } from "../ui/Text";

export const LIMIT_KEYS = ["emailLimitMB", "uploadLimitMB"] as const;
/** Keeps the mark of the larger limit off the end of its bar. */
const HEADROOM = 1.08;

interface Props {
  bytes: number;
  /** For a size that is a forecast and not a fact. */
  fitFor?(limitMB: number): Fit;
}

/** A size drawn against both limits, on one scale. */
export function LimitGauges({
  bytes,
  fitFor = (limitMB) => sizeFit(bytes, limitMB),
}: Props): ReactNode {
  const { colors } = useLook();
  const { words, format } = useWording();
  const limits = useAppSelector(selectSettings);
  const scale = Math.max(
    bytes,
    ...LIMIT_KEYS.map((key) => megabytesToBytes(limits[key]) * HEADROOM),
  );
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
      {LIMIT_KEYS.map((key) => {
        const fit = fitFor(limits[key]);
        const tone = VERDICT_TONES[fit];
        const limit = share(megabytesToBytes(limits[key]));
        const fill = {
          width: share(bytes),
          minWidth: SIZE.bar,
          backgroundColor: colors.fill[tone],
        };
        return (
          <Column key={key} gap="xs">
            <Point tone={tone} text={words.size.fit[fit](format.namedLimit(key))} />
            <View aria-hidden style={{ height: SIZE.limitMark, justifyContent: "center" }}>
              <View style={[bar, { backgroundColor: colors.border }]}>
                <View style={[bar, fill]} />
                {fit === "over" && <View style={[bar, allowance, { width: limit }]} />}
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
