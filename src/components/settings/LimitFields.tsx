import { type ReactNode, useState } from "react";
import { typedLimitSchema } from "@/rules/settings";
import { selectSettings } from "@/store/slices/preferences";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { changeSettings } from "@/store/thunks/preferences";
import { useWording } from "../hooks/useWording";
import { LIMIT_KEYS } from "../size/LimitGauges";
import { Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { SettingField } from "./SettingField";

export function LimitFields(): ReactNode {
  const dispatch = useAppDispatch();
  const { words, format } = useWording();
  const limits = useAppSelector(selectSettings);
  return LIMIT_KEYS.map((key) => (
    <SettingField
      key={key}
      label={words.settings.limits[key]}
      inputMode="decimal"
      stored={limits[key]}
      show={format.number}
      schema={typedLimitSchema}
      onChange={(limitMB) => dispatch(changeSettings({ [key]: limitMB }))}
    />
  ));
}

/** For someone who meets a portal's limit halfway through the flow. */
export function FoldedLimitFields(): ReactNode {
  const { words } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row spreads>
          <Text variant="strong" ink="brand">
            {isOpen ? words.size.hideLimits : words.size.changeLimits}
          </Text>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} ink="brand" size="smallIcon" />
        </Row>
      </Tappable>
      {isOpen && <LimitFields />}
    </>
  );
}
