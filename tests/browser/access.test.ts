import { expect, test } from "vitest";
import { en } from "@/lang/en/messages";
import { fr } from "@/lang/fr/messages";
import { axeFindings, enlargeType, layoutFindings } from "./support/audit";
import { tour } from "./support/tour";
import { visits } from "./support/visits";

const visit = visits();

test.each([
  { colorScheme: "light", locale: "en-US", width: 390, typeScale: 1 },
  { colorScheme: "dark", locale: "fr-FR", width: 320, typeScale: 1 },
  { colorScheme: "dark", locale: "en-US", width: 820, typeScale: 1 },
  { colorScheme: "light", locale: "fr-FR", width: 320, typeScale: 1.6 },
] as const)(
  "every screen passes axe and clips nothing: $colorScheme, $locale, $width wide, type × $typeScale",
  async ({ colorScheme, locale, width, typeScale }) => {
    const user = await visit({ colorScheme, locale, viewport: { width, height: 844 } });
    await tour(user, locale === "fr-FR" ? fr : en, async (screen) => {
      await enlargeType(user.page, typeScale);
      const findings = async () => [
        ...(await axeFindings(user.page)),
        ...(await layoutFindings(user.page)),
      ];
      // A control that was just pressed is dimmed for a moment.
      await expect.poll(findings, { message: screen, timeout: 20_000 }).toEqual([]);
    });
  },
);
