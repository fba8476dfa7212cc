/** Tells whether a check box or a radio button is on (ISO 32000-2, 12.7.5.2.3 and 12.7.5.2.4). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { holderOfEntry, type Widget } from "@/engine/pdf/fields";
import { asName, asText, dictsAt, nameAt, valueAt } from "@/engine/pdf/objects";
import { statesOf } from "@/engine/steps/appearances/stored";

export const OFF = "Off";

/** With no state to compare it with, a value such as "No" or "0" might mean either. */
const SURELY_ON = /^(yes|on|true|1)$/i;

/**
 * The state to show: AS, unless a program has set the field's value and left the states behind.
 * Undefined when nothing tells whether the value means this button.
 */
export function stateOf({ dict: widget, field }: Widget): string | undefined {
  const stated = currentState(widget);
  const holder = holderOfEntry(field, "V", widget);
  const storedValue = valueAt(holder, "V");
  const value = asName(storedValue) ?? asText(storedValue);
  if (!value || value === OFF || value === stated) {
    return stated ?? OFF;
  }

  const kids = dictsAt(holder, "Kids");
  const group = kids.includes(widget) ? kids : [widget];
  // Buttons may share a state's name, and then only AS tells which of them is on.
  if (stated && group.some((button) => currentState(button) === value)) {
    return OFF;
  }
  if (statesOf(widget).includes(value)) {
    return value;
  }
  if (group.some((button) => statesOf(button).includes(value))) {
    return OFF;
  }
  if (stated) {
    return stated;
  }
  if (statesOf(widget).length > 0) {
    return OFF;
  }
  return group.length === 1 && SURELY_ON.test(value) ? value : undefined;
}

/** Some programs write the value into every button's AS. One that has no such state is off. */
export function currentState(button: PDFDict): string | undefined {
  const stated = nameAt(button, "AS");
  if (stated === undefined) {
    return undefined;
  }
  const onStates = statesOf(button).filter((state) => state !== OFF);
  return stated && (onStates.length === 0 || onStates.includes(stated)) ? stated : OFF;
}
