/** Where documents live, relative to the app's folder. */
import { SCRATCH_FOLDER } from "@/types/device";

export const SOURCES_FOLDER = "sources";
export const OUTPUTS_FOLDER = "outputs";

export const sourcePath = (sourceId: string): string => `${SOURCES_FOLDER}/${sourceId}.pdf`;
/** A folder for each job, so that a copy keeps its own name when it is shared. */
export const outputFolder = (jobId: string): string => `${OUTPUTS_FOLDER}/${jobId}`;
export const outputPath = (jobId: string, name: string): string => `${outputFolder(jobId)}/${name}`;
export const partialPath = (jobId: string): string => `${SCRATCH_FOLDER}/${jobId}.partial`;
