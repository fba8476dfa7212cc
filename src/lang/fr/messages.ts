import type { Messages } from "../en/messages";
import { analysis, size } from "./analysis";
import { comparison } from "./comparison";
import { compress } from "./compress";
import { errors, remedies } from "./errors";
import { limitations } from "./limitations";
import { metadata } from "./metadata";
import { options } from "./options";
import { presets } from "./presets";
import { result } from "./result";
import { aboutApp, settings } from "./settings";
import { history, home, processing, shell } from "./shell";
import { split } from "./split";
import { workflows } from "./workflows";

export const fr: Messages = {
  shell,
  home,
  analysis,
  size,
  options,
  metadata,
  compress,
  comparison,
  processing,
  result,
  split,
  history,
  settings,
  aboutApp,
  workflows,
  presets,
  errors,
  remedies,
  limitations,
};
