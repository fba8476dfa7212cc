import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { textPdf } from "./support/documents";
import { launchApp, pick } from "./support/user";

const mockInsets = { top: 47, right: 0, bottom: 34, left: 0 };

// As on Android, where only the window is measured.
jest.mock("react-native-safe-area-context", () => {
  const { createContext, useContext } = jest.requireActual("react");
  const SafeAreaInsetsContext = createContext(null);
  return {
    ...jest.requireActual("react-native-safe-area-context/jest/mock").default,
    SafeAreaInsetsContext,
    SafeAreaProvider: ({ children }: { children: unknown }) => children,
    useSafeAreaInsets: () => useContext(SafeAreaInsetsContext) ?? mockInsets,
  };
});

function bottomInsetOf(title: string): unknown {
  for (let view = screen.getByRole("heading", { name: title }).parent; view; view = view.parent) {
    const style = StyleSheet.flatten(view.props.style);
    if (style?.paddingTop === mockInsets.top) {
      return style.paddingBottom;
    }
  }
}

test("a tab leaves the bottom inset to the tab bar, and a screen above the tabs keeps it", async () => {
  await launchApp();
  expect(bottomInsetOf("PDF Prep")).toBe(0);
  await pick("Choose PDF", textPdf());
  expect(bottomInsetOf("Document Analysis")).toBe(mockInsets.bottom);
});
