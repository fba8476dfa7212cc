import type { ReactNode } from "react";
import type { AnalysedSource } from "@/rules/analysis";
import { type Plan, picturesAhead } from "@/rules/beforeRun";
import { selectOutlook } from "@/store/slices/draft";
import { useAppSelector } from "@/store/store";
import { pictureWarningText } from "../compress/forecastText";
import { useWording } from "../hooks/useWording";
import { Banner } from "./Banner";

interface Props {
  analysed: AnalysedSource;
  plan: Plan;
}

export function PictureWarning({ analysed: { source, analysis }, plan }: Props): ReactNode {
  const wording = useWording();
  const pictures = picturesAhead(plan, analysis.contentType, useAppSelector(selectOutlook));
  if (!pictures) {
    return null;
  }
  const { title, warning } =
    pictures === "possible"
      ? wording.words.options.rasterize
      : pictureWarningText(wording, pictures, source.pageCount);
  const losesNothing = pictures !== "possible" && pictures.losses.length === 0;
  return <Banner tone={losesNothing ? "neutral" : "caution"} title={title} text={warning} />;
}
