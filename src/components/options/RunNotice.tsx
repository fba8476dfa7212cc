import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { PINNED } from "@/theme";
import type { ErrorName } from "@/types/errors";
import { useLook } from "../hooks/useLook";
import { useWording } from "../hooks/useWording";
import { Text } from "../ui/Text";
import { Banner } from "./Banner";

interface Props {
  refused: ErrorName | null;
  lacksTarget: boolean;
  /** The banners of a run that can start. */
  children: ReactNode;
}

/** What a run will cost, and why it cannot start. It is pinned above Run, so nobody misses it. */
export function RunNotice({ refused, lacksTarget, children }: Props): ReactNode {
  const { options, errors } = useWording().words;
  const { space } = useLook();
  const { height } = useWindowDimensions();
  const awaitsConsent = refused === "SignatureWarningRequired";
  if (refused && !awaitsConsent) {
    return <Banner tone="bad" title={options.refused} text={errors[refused]} />;
  }
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * PINNED.messageHeightShare }}
      >
        {children}
      </ScrollView>
      {(awaitsConsent || lacksTarget) && (
        <Text
          variant="tag"
          ink="caution"
          centred
          style={{ marginBottom: space.s }}
          maxFontSizeMultiplier={PINNED.typeScale}
        >
          {lacksTarget ? options.targetFirst : options.acceptFirst}
        </Text>
      )}
    </>
  );
}
