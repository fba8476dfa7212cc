/** The web build on a plain static server, and a Chromium to open it in. */
import { type BrowserContextOptions, chromium } from "playwright-core";
import { serveFolder } from "../../../scripts/serveFolder";
import { findProgram } from "../../../scripts/setup/programs.mjs";
import { Visitor } from "./visitor";

const QUIET = ["--disable-background-networking", "--disable-component-update", "--no-pings"];
const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-US" };

export interface Site {
  /** A new visitor has an empty profile of its own. */
  visit(options?: BrowserContextOptions): Promise<Visitor>;
  close(): Promise<void>;
}

export async function openSite(): Promise<Site> {
  const server = await serveFolder("dist/web");
  const browser = await chromium.launch({ executablePath: findProgram("chromium"), args: QUIET });
  return {
    async visit(options) {
      const profile = await browser.newContext({ ...PHONE, ...options });
      const visitor = new Visitor(await profile.newPage(), server.url);
      await visitor.open("");
      return visitor;
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
