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

const ARROWS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/** A view that is moved by dragging takes the focus there, and then the arrow keys. */
export function moveOnArrows(label: string, move: (x: number, y: number) => void): object {
  return {
    role: "group",
    "aria-label": label,
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent) {
      const direction = ARROWS[event.key];
      // Alt with an arrow is the browser's Back or Forward.
      if (direction && !event.altKey && !event.metaKey) {
        event.preventDefault();
        move(...direction);
      }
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
