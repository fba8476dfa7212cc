/** How a document enters the flow, is unlocked, and leaves it. */
import { randomUUID } from "expo-crypto";
import { defaultOptions } from "@/rules/defaults";
import { checkSourceSize } from "@/rules/limits";
import type { OfferedFile } from "@/types/device";
import { PrepError } from "@/types/errors";
import type { JobOptions } from "@/types/records";
import type { Workflow } from "@/types/vocabulary";
import { sourcePath } from "../paths";
import { type Draft, draftChanged, draftClosed, draftOpened } from "../slices/draft";
import { selectSettings } from "../slices/preferences";
import type { AppThunk } from "../store";
import { releaseSource } from "./cleanUp";
import { reported, unlessBusy } from "./guards";
import { chooseWorkflow } from "./preferences";

export interface DraftSeed extends Pick<Draft, "identity" | "workflow"> {
  origin?: Pick<Draft, "parentJobId" | "inherited" | "forecast">;
  /** Those that differ from the workflow's defaults. */
  options?: Partial<JobOptions>;
  /** Puts the file at the identity's path, unless it is there already. */
  bring?: () => Promise<void>;
}

export function newIdentity(originalName: string): Draft["identity"] {
  const id = randomUUID();
  return { id, originalName, sandboxPath: sourcePath(id), importedAt: new Date().toISOString() };
}

/** Resolves to null when the file needs a password that is not in memory. */
function inspect({ id, sandboxPath }: Draft["identity"]): AppThunk<Draft["inspection"]> {
  return async (_, __, { device, passwords }) => {
    try {
      return await device.engine.analyze(sandboxPath, passwords.get(id));
    } catch (thrown) {
      if (PrepError.from(thrown).name === "PasswordRequired") {
        return null;
      }
      throw thrown;
    }
  };
}

/** A file that cannot be brought in or read leaves no copy behind. */
export function openDraft({
  identity,
  workflow,
  origin,
  options,
  bring,
}: DraftSeed): AppThunk<Draft> {
  return async (dispatch, getState, { device }) => {
    try {
      await device.engine.release();
      await bring?.();
      const draft: Draft = {
        identity,
        workflow,
        ...(origin ?? { parentJobId: null, inherited: null, forecast: null }),
        inspection: await dispatch(inspect(identity)),
        options: {
          ...defaultOptions(workflow ?? "compress", selectSettings(getState())),
          ...options,
        },
        jobId: null,
      };
      dispatch(draftOpened(draft));
      return draft;
    } catch (thrown) {
      await dispatch(releaseSource(identity.id));
      throw thrown;
    }
  };
}

/** Opens a draft on the app's own copy of a file. The workflow that was chosen last is preselected. */
export function receivePdf(file: OfferedFile): AppThunk<Draft> {
  return (dispatch, getState, { device }) => {
    const identity = newIdentity(file.name);
    const bring = async (): Promise<void> => {
      try {
        checkSourceSize(file.sizeBytes ?? 0);
        await file.copyTo(identity.sandboxPath);
        // Some providers tell no size beforehand.
        checkSourceSize((await device.files.size(identity.sandboxPath)) ?? 0);
      } finally {
        await file.discard();
      }
    };
    return dispatch(openDraft({ identity, workflow: getState().preferences.workflow, bring }));
  };
}

export function importPdf(workflow?: Workflow): AppThunk<Draft | undefined> {
  return unlessBusy(async (dispatch, _, { device }) => {
    const picked = await device.pickPdf();
    if (!picked) {
      return undefined;
    }
    if (workflow) {
      await dispatch(chooseWorkflow(workflow));
    }
    return dispatch(receivePdf(picked));
  });
}

export function unlockDraft(password: string): AppThunk<"incorrect" | undefined> {
  return unlessBusy(async (dispatch, getState, { device, passwords }) => {
    const identity = getState().draft?.identity;
    if (!identity) {
      return undefined;
    }
    try {
      const inspection = await device.engine.analyze(identity.sandboxPath, password);
      if (getState().draft?.identity.id !== identity.id) {
        return undefined;
      }
      passwords.set(identity.id, password);
      dispatch(draftChanged({ inspection }));
      return undefined;
    } catch (thrown) {
      if (PrepError.from(thrown).name === "PasswordIncorrect") {
        return "incorrect";
      }
      throw thrown;
    }
  });
}

/** Takes the draft's identity, since a screen may unmount after the next draft has opened. */
export function closeDraft(identity: Draft["identity"]): AppThunk {
  return reported(async (dispatch, getState, { device }) => {
    if (getState().draft?.identity === identity) {
      dispatch(draftClosed());
      await device.engine.release();
    }
    await dispatch(releaseSource(identity.id));
  });
}
