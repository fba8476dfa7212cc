/** Uses the app by its roles and labels, as a person does. */
import { join } from "node:path";
import type { Locator, Page } from "playwright-core";
import { newFolder } from "../../support/fixtures";

export const PATIENCE_MS = 90_000;

type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

export class Visitor {
  /** Every address that the page or one of its workers asked for. */
  readonly requests: string[] = [];
  readonly crashes: string[] = [];

  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {
    page.setDefaultTimeout(PATIENCE_MS);
    page.context().on("request", (request) => this.requests.push(request.url()));
    page.on("websocket", (socket) => this.requests.push(socket.url()));
    page.on("pageerror", (error) => this.crashes.push(error.message));
  }

  async open(path: string): Promise<void> {
    await this.page.goto(this.origin + path);
    await this.page.getByRole("heading", { level: 1 }).waitFor();
  }

  control(name: Name, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  tap(name: Name, role?: Role): Promise<void> {
    return this.control(name, role).click();
  }

  /** Screens beneath the one in front stay in the page, hidden. */
  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Fails unless each text comes into view. */
  async sees(...texts: Name[]): Promise<void> {
    for (const text of texts) {
      await this.text(text).first().waitFor();
    }
  }

  async fillIn(label: string, text: string): Promise<void> {
    await this.control(label, "textbox").fill(text);
    await this.page.keyboard.press("Enter");
  }

  async pick(button: Name, file: string): Promise<void> {
    const [picker] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap(button)]);
    await picker.setFiles(file);
  }

  /** Drags a file in from outside the browser. */
  async drop(file: string): Promise<void> {
    const devTools = await this.page.context().newCDPSession(this.page);
    const data = { items: [], files: [file], dragOperationsMask: 1 };
    for (const type of ["dragEnter", "dragOver", "drop"] as const) {
      await devTools.send("Input.dispatchDragEvent", { type, x: 200, y: 300, data });
    }
  }

  /** From Home to Options. */
  async openOptions(workflow: string, file: string): Promise<void> {
    await this.pick(new RegExp(`^${workflow}`), file);
    await this.tap("Continue");
  }

  /** From Options to Result. */
  async run(): Promise<void> {
    await this.tap("Run");
    await this.control("Share/Save").waitFor();
  }

  async goHome(): Promise<void> {
    await this.tap("Done");
    await this.tap("Home", "tab");
  }

  /** Resolves to the path of the download. */
  async save(): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tap("Share/Save"),
    ]);
    const path = join(newFolder(), download.suggestedFilename());
    await download.saveAs(path);
    return path;
  }

  /** Drags a row to the left by this many pixels. */
  async swipe(row: Locator, distance: number): Promise<void> {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    const { mouse } = this.page;
    await mouse.move(x + width - 10, y + height / 2);
    await mouse.down();
    await mouse.move(x + width - 10 - distance, y + height / 2, { steps: 12 });
    await mouse.up();
  }
}
