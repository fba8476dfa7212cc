/** Drives the whole app, routes included, as a person would. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { readJobs } from "@/store/storage";
import type { HistoryRecord } from "@/store/storage";
import type { FakePdf } from "./documents";
import { phone } from "./phone";

/** Lets every promise and effect that a step set off come to its end. */
export async function settle(): Promise<void> {
  for (let round = 0; round < 4; round++) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

export async function launchApp(initialUrl = "/"): Promise<ReturnType<typeof renderRouter>> {
  const app = renderRouter("./src/app", { initialUrl });
  await settle();
  return app;
}

/** Unmounting runs the screens' clean-up, which a killed app never does, so that is undone. */
export async function killAndRelaunch(initialUrl?: string): ReturnType<typeof launchApp> {
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const files = new Map(phone.files);
  screen.unmount();
  await settle();
  phone.files = files;
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(records as [string, string][]);
  return launchApp(initialUrl);
}

export async function press(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function fillIn(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), "submitEditing");
  await settle();
}

export async function goTo(href: Href): Promise<void> {
  act(() => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href)));
  await settle();
}

export async function goBack(): Promise<void> {
  act(() => router.back());
  await settle();
}

/** From Home to Analysis. */
export async function pick(
  button: string | RegExp,
  pdf: FakePdf,
  name = "lease.pdf",
): Promise<void> {
  phone.picked = { name, pdf, tellsSize: true };
  await press(button);
}

/** From Home to Options. */
export async function openOptions(workflow: string, pdf: FakePdf): Promise<void> {
  await pick(new RegExp(`^${workflow}`), pdf);
  await press("Continue");
}

/** From Home to Result. */
export async function runWorkflow(workflow: string, pdf: FakePdf, preset?: RegExp): Promise<void> {
  await openOptions(workflow, pdf);
  if (preset) {
    await press(preset, "radio");
  }
  await press("Run");
}

/** Oldest first. */
export async function storedJobs(): Promise<HistoryRecord[]> {
  const { records } = await readJobs();
  return records.sort((a, b) => a.job.createdAt.localeCompare(b.job.createdAt));
}

export function expectShown(...texts: (string | RegExp)[]): void {
  for (const text of texts) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }
}

export function expectAbsent(text: string | RegExp): void {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}
