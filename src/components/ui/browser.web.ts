/** What react-native-web leaves to the app. */
import type { KeyboardEvent } from "react";
import type { GestureResponderEvent } from "react-native";

/** Space presses only buttons there, though people expect it of radios and checkboxes too. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " " || event.target instanceof HTMLButtonElement) {
        return;
      }
      event.preventDefault();
      press();
    },
  };
}

/** Screens change at once there, so a double click on Run would go on to press Cancel. */
export function isRepeatedClick({ nativeEvent }: GestureResponderEvent): boolean {
  return nativeEvent instanceof MouseEvent && nativeEvent.detail > 1;
}

/** A switch that is on ignores `thumbColor` there. */
export function thumbWhenOn(color: string): object {
  return { activeThumbColor: color };
}

export function nameDocument(title: string, language: string): void {
  document.title = title;
  document.documentElement.lang = language;
}
