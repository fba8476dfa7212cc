import type { ReactNode } from "react";
import type { AnalysedSource } from "@/rules/analysis";
import type { Plan } from "@/rules/beforeRun";
import { CompressOptions } from "../compress/CompressOptions";
import { useWording } from "../hooks/useWording";
import { NoteLine } from "../ui/Notes";
import { FieldChanges } from "./FieldChanges";
import { MetadataList } from "./MetadataList";
import { OptionToggles } from "./OptionToggles";

function FlatteningCost({
  source,
  analysis,
  includeAnnotations,
}: AnalysedSource & { includeAnnotations: boolean }): ReactNode {
  const text = useWording().words.options;
  const { emptyFieldCount, emptySignatureCount } = analysis.traits;
  return (
    <>
      {source.formFieldCount + source.annotationCount === 0 && (
        <NoteLine text={text.nothingToFlatten} />
      )}
      {source.formFieldCount === 0 && source.annotationCount > 0 && !includeAnnotations && (
        <NoteLine text={text.noFields} />
      )}
      {emptyFieldCount > 0 && <NoteLine tone="caution" text={text.emptyFields(emptyFieldCount)} />}
      {emptySignatureCount > 0 && (
        <NoteLine tone="caution" text={text.emptySignatures(emptySignatureCount)} />
      )}
      <FieldChanges sourceId={source.id} target="pageContent" />
    </>
  );
}

export function WorkflowOptions({
  analysed,
  plan,
}: {
  analysed: AnalysedSource;
  plan: Plan;
}): ReactNode {
  const { words } = useWording();
  const { options } = plan;
  switch (plan.workflow) {
    case "compress":
      return <CompressOptions analysed={analysed} options={options} />;
    case "metadata":
      return <MetadataList sourceId={analysed.source.id} />;
    case "signingReady":
      return (
        <>
          <OptionToggles
            names={["flatten", "stripMetadata", "removeRestrictions"]}
            options={options}
          />
          {options.flatten && (
            <FlatteningCost {...analysed} includeAnnotations={options.includeAnnotations} />
          )}
        </>
      );
    case "flatten":
      return (
        <>
          <OptionToggles names={["includeAnnotations"]} options={options} />
          <NoteLine text={words.options.flatten} />
          <FlatteningCost {...analysed} includeAnnotations={options.includeAnnotations} />
        </>
      );
    case "correction":
      return (
        <>
          <OptionToggles names={["allowRasterize"]} options={options} />
          <NoteLine text={words.options.correction} />
        </>
      );
  }
}
