import type { SettingProblem } from "@/rules/settings";

const problems: Record<SettingProblem, string> = {
  suffixLength: "Use 1 to 20 characters.",
  suffixSlash: "A suffix cannot contain slashes.",
  limitNotANumber: "Enter a number, such as 10 or 2.5.",
  limitAmbiguous: "This could mean thousands or decimals. Write it like 2.5 or 250.",
  limitRange: "Enter a limit from 1 to 500 MB.",
};

export const settings = {
  suffix: "Output file name suffix",
  exampleDocument: "lease",
  example: (name: string) => `For example: ${name}`,
  defaultPreset: "Default compress preset",
  limits: { emailLimitMB: "E-mail size limit (MB)", uploadLimitMB: "Upload size limit (MB)" },
  problems,
  clear: {
    action: "Clear all app files",
    dialog: {
      question: "Clear all app files?",
      consequence:
        "This deletes History and every copy kept in the app. Your originals, the copies you saved elsewhere and your settings stay.",
      confirm: "Clear",
    },
    done: "All app files were cleared.",
  },
};

export const aboutApp = {
  title: "About",
  release: (version: string) => `Version ${version}`,
  statements: {
    local: {
      label: "On this device only",
      text: "All processing happens on this device. No PDF is uploaded to a server, and no user data is collected.",
    },
    originals: {
      label: "Originals stay untouched",
      text: "Every job writes a new copy and never overwrites the original.",
    },
    independence: {
      label: "Independent",
      text: "PDF Prep is not affiliated with any electronic signature provider.",
    },
  },
};
