/** Which layers a viewer shows on screen when it opens the document (ISO 32000-2, 8.11). */
import { PDFArray, PDFDict, type PDFObject } from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { asName, dictAt, dictsAt, itemsAt, nameAt, numberAt, valueAt } from "./objects";

const ACTUAL_SIZE = 1;

export class Layers {
  private readonly states = new Map<PDFDict, boolean>();

  /** From the catalog's OCProperties. */
  constructor(properties: PDFDict) {
    const defaults = dictAt(properties, "D");
    this.set(dictsAt(properties, "OCGs"), nameAt(defaults, "BaseState") !== "OFF");
    this.set(dictsAt(defaults, "ON"), true);
    this.set(dictsAt(defaults, "OFF"), false);

    // A layer's Usage is only advice, until the configuration says to follow it.
    const advice = dictsAt(defaults, "AS")
      .filter((application) => nameAt(application, "Event") === "View")
      .flatMap((application) =>
        dictsAt(application, "OCGs").flatMap((layer) =>
          itemsAt(application, "Category").map((category) => ({
            layer,
            isOn: advisedState(dictAt(layer, "Usage"), asName(category)),
          })),
        ),
      );
    for (const state of [true, false]) {
      this.set(
        advice.filter(({ isOn }) => isOn === state).map(({ layer }) => layer),
        state,
      );
    }
  }

  /** True for a layer, and for a membership dictionary that combines several. */
  isCondition(dict: PDFDict): boolean {
    return this.states.has(dict) || ["OCG", "OCMD"].includes(nameAt(dict, "Type") ?? "");
  }

  shows(condition: PDFDict): boolean {
    if (nameAt(condition, "Type") !== "OCMD") {
      return this.isOn(condition);
    }
    const expressed = this.evaluate(valueAt(condition, "VE"), condition, new Set());
    const members = dictsAt(condition, "OCGs").map((layer) => this.isOn(layer));
    if (expressed !== undefined || members.length === 0) {
      return expressed ?? true;
    }
    switch (nameAt(condition, "P")) {
      case "AllOn":
        return !members.includes(false);
      case "AnyOff":
        return members.includes(false);
      case "AllOff":
        return !members.includes(true);
      default:
        return members.includes(true);
    }
  }

  private set(layers: PDFDict[], isOn: boolean): void {
    for (const layer of layers) {
      this.states.set(layer, isOn);
    }
  }

  private isOn(layer: PDFDict): boolean {
    return this.states.get(layer) ?? true;
  }

  /** Undefined for what is no visibility expression, as for one that contains itself. */
  private evaluate(
    expression: PDFObject | undefined,
    condition: PDFDict,
    open: Set<PDFObject>,
  ): boolean | undefined {
    if (expression instanceof PDFDict) {
      return this.isOn(expression);
    }
    if (!(expression instanceof PDFArray) || open.has(expression) || open.size > LIMITS.nesting) {
      return undefined;
    }
    open.add(expression);
    const [operator, ...operands] = expression
      .asArray()
      .map((item) => condition.context.lookup(item));
    const values = operands.flatMap((operand) => this.evaluate(operand, condition, open) ?? []);
    open.delete(expression);
    switch (values.length > 0 && asName(operator)) {
      case "And":
        return !values.includes(false);
      case "Or":
        return values.includes(true);
      case "Not":
        return !values[0];
      default:
        return undefined;
    }
  }
}

/** Undefined for advice that depends on who reads, such as a language. */
function advisedState(usage: PDFDict | undefined, category = ""): boolean | undefined {
  const advice = dictAt(usage, category);
  if (advice && category === "Zoom") {
    const [least, most] = [numberAt(advice, "min") ?? 0, numberAt(advice, "max") ?? Infinity];
    return least <= ACTUAL_SIZE && ACTUAL_SIZE < most;
  }
  const state = nameAt(advice, `${category}State`);
  return state === undefined ? undefined : state !== "OFF";
}
