import type { ReactNode } from "react";
import { optionsChanged } from "@/store/slices/draft";
import { useAppDispatch } from "@/store/store";
import { useWording } from "../hooks/useWording";
import { Checkbox } from "../ui/Choices";
import { Callout } from "../ui/Notes";

export function SignatureWarning({ isAccepted }: { isAccepted: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const { title, warning, accept } = useWording().words.options.signature;
  return (
    <Callout tone="caution" title={title} text={warning}>
      <Checkbox
        label={accept}
        isOn={isAccepted}
        onChange={(signatureWarningAccepted) =>
          dispatch(optionsChanged({ signatureWarningAccepted }))
        }
      />
    </Callout>
  );
}
