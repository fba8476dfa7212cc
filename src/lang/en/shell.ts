const count = (amount: number, noun: string): string =>
  `${amount} ${noun}${amount === 1 ? "" : "s"}`;

/** Words that many screens share. */
export const shell = {
  appName: "PDF Prep",
  tabs: { index: "Home", history: "History", settings: "Settings" },
  goBack: "Back",
  dismiss: "Dismiss",
  stop: "Cancel",
  units: { kB: "kB", MB: "MB" },
  pages: (figure: string, amount: number) => `${figure} ${amount === 1 ? "page" : "pages"}`,
  onPage: (page: string) => `Page ${page}`,
  notLaunched: "The app could not open its files",
  unsaved: "This change could not be saved, and may be gone when the app is next opened.",
  waiting: {
    duringJob: "This file will wait until the job is over.",
    afterJob: "This file is waiting. It opens when you are done here.",
    more: (figure: string) => `${figure} more will follow.`,
    open: "Open it now",
  },
};

export const home = {
  pitch: "Get a PDF ready to sign, e‑mail or upload",
  promise: "It stays on this device, and your original is never changed.",
  choose: "Choose PDF",
  dropHint: "Or drop a PDF on this page",
  shareHint: "Or share a PDF to PDF Prep from another app",
  opening: "Opening…",
  workflows: "Or start with a goal",
};

export const processing = {
  title: "Processing",
  page: (page: string, pageCount: string) => `Page ${page} of ${pageCount}`,
  timeLeft: {
    seconds: (amount: number) => `About ${count(amount, "second")} left`,
    minutes: (amount: number) => `About ${count(amount, "minute")} left`,
  },
  timing: "Working out the time left…",
  cancelling: "Cancelling…",
  stay: "Keep the app open. Your original is not changed.",
};

export const history = {
  empty: "No prepared PDFs yet. Choose a PDF on Home.",
  states: {
    pending: "Waiting",
    running: "Running",
    failed: "Failed",
    cancelled: "Cancelled",
  },
  gone: "No longer on the device",
  remove: "Delete",
  removeJob: (name: string) => `Delete ${name}`,
  swipeHint: "Swipe a job to the left to delete it and its file.",
  unreadable: (amount: number) =>
    `${count(amount, "job")} could not be read. The files are kept until you clear all app files in Settings.`,
};
