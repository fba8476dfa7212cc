import { fireEvent, screen } from "@testing-library/react-native";
import { scanPdf } from "./support/documents";
import { phone } from "./support/phone";
import {
  expectShown,
  goBack,
  launchApp,
  openOptions,
  press,
  runWorkflow,
  settle,
} from "./support/user";

const expectPage = (name: string) => expect(screen.getByRole("img", { name })).toBeOnTheScreen();

async function typePage(number: string) {
  fireEvent.changeText(screen.getByLabelText("Page number"), number);
  await settle();
}

test("starts on the page that changed most, and reaches any other", async () => {
  await launchApp();
  await runWorkflow("Compress", scanPdf());
  await press("Before and after");
  expectPage("Page 3 of the copy");
  await press("Original", "radio");
  await press("Next page");
  expectPage("Page 4 of the original");
  await typePage("٣٣");
  expectPage("Page 33 of the original");
  await typePage("34");
  expectPage("Page 33 of the original");
  await press("Next page");
  expectPage("Page 1 of the original");

  expect(phone.closedComparisons).toBe(0);
  await goBack();
  expect(phone.closedComparisons).toBe(1);
});

test("before Run, says when the choice changes no page", async () => {
  await launchApp();
  await openOptions("Compress", scanPdf());
  await press(/^Best Quality/, "radio");
  await press("Before and after");
  expectShown("Every page looks exactly as it does in the original.");
  expectPage("Page 1 of the copy");
});
