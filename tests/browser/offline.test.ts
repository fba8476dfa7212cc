import { expect, test } from "vitest";
import { infoOf, qpdfSeverity } from "../support/readers";
import { storedJobs } from "./support/browserStorage";
import { lightForm } from "./support/documents";
import { visits } from "./support/visits";

const visit = visits();

test("10. All five workflows succeed with the network off, and none asks for it", async () => {
  const [user, form] = [await visit(), await lightForm()];
  await user.page.waitForLoadState("networkidle");
  await user.page.context().setOffline(true);
  user.requests.length = 0;

  for (const workflow of [
    "Signing-Ready",
    "Correction Copy",
    "Compress",
    "Flatten",
    "Remove Metadata",
  ]) {
    await user.openOptions(workflow, form);
    await user.run();
    const copy = await user.save();
    expect([qpdfSeverity(copy), infoOf(copy).Pages]).toEqual([0, infoOf(form).Pages]);
    await user.goHome();
  }
  const jobs = await storedJobs(user.page);
  expect(jobs.map(({ job }) => job.state)).toEqual(Array(5).fill("succeeded"));
  // Shrinking an image takes the renderer, which must be at hand too.
  expect(jobs[2]?.outputs[0]?.limitations).toContain("imagesShrunk");
  expect(user.requests.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});
