/** What the Files port promises, as cases that run the same in Node, a browser's worker and Jest. */
import { PrepError } from "@/types/errors";
import type { Files } from "@/types/ports";

interface Case {
  name: string;
  observe(files: Files, folder: string): Promise<unknown>;
  expected: unknown;
}

export async function save(files: Files, path: string, ...chunks: ArrayLike<number>[]) {
  const file = await files.openWrite(path);
  for (const chunk of chunks) {
    file.write(chunk instanceof Uint8Array ? chunk : Uint8Array.from(chunk));
  }
  file.close();
}

async function contents(files: Files, path: string) {
  const file = await files.openRead(path);
  const bytes = [...file.read(0, file.size)];
  file.close();
  return bytes;
}

export const failureOf = (call: Promise<unknown>) =>
  call.then(
    () => "no failure",
    (thrown) => (thrown instanceof PrepError ? thrown.name : `unnamed: ${thrown}`),
  );

const AWKWARD_NAME = "Été [1] 100% #2 & 中文+^(a).pdf";

export const FILES_CONTRACT: Case[] = [
  {
    name: "appends chunks and views, in folders that it makes",
    async observe(files, folder) {
      const view = Uint8Array.of(9, 3, 4, 9).subarray(1, 3);
      await save(files, `${folder}/a/b/file`, [1, 2], [], view);
      return [await contents(files, `${folder}/a/b/file`), await files.size(`${folder}/a/b/file`)];
    },
    expected: [[1, 2, 3, 4], 4],
  },
  {
    name: "reads at any offset, short only at the end, into bytes that the caller may keep",
    async observe(files, folder) {
      await save(files, `${folder}/file`, [1, 2, 3, 4]);
      const file = await files.openRead(`${folder}/file`);
      file.read(0, 4).fill(0);
      const reads = [
        file.read(2, 1),
        file.read(0, 2),
        file.read(3, 9),
        file.read(7, 1),
        file.read(1, 0),
      ];
      file.close();
      return reads.map((bytes) => [...bytes]);
    },
    expected: [[3], [1, 2], [4], [], []],
  },
  {
    name: "serves two readers of one file, and bears a second close",
    async observe(files, folder) {
      await save(files, `${folder}/file`, [1, 2]);
      const first = await files.openRead(`${folder}/file`);
      const second = await files.openRead(`${folder}/file`);
      const early = first.read(1, 1)[0];
      first.close();
      first.close();
      const late = second.read(0, 1)[0];
      second.close();
      return [early, late];
    },
    expected: [2, 1],
  },
  {
    name: "moves into a new folder, under any name",
    async observe(files, folder) {
      await save(files, `${folder}/file`, [7]);
      await files.move(`${folder}/file`, `${folder}/out/${AWKWARD_NAME}`);
      const names = [await files.list(folder), await files.list(`${folder}/out`)];
      return [...names, await contents(files, `${folder}/out/${AWKWARD_NAME}`)];
    },
    expected: [["out"], [AWKWARD_NAME], [7]],
  },
  {
    name: "never replaces a file",
    async observe(files, folder) {
      await save(files, `${folder}/new`, [1]);
      await save(files, `${folder}/old`, [2]);
      return [
        await failureOf(files.move(`${folder}/new`, `${folder}/old`)),
        await failureOf(files.openWrite(`${folder}/old`)),
        await contents(files, `${folder}/new`),
        await contents(files, `${folder}/old`),
      ];
    },
    expected: ["FileAccessFailed", "FileAccessFailed", [1], [2]],
  },
  {
    name: "removes a file and a whole folder",
    async observe(files, folder) {
      for (const path of ["file", "tree/deep/file", "kept"]) {
        await save(files, `${folder}/${path}`, [1]);
      }
      await files.remove(`${folder}/file`);
      await files.remove(`${folder}/tree`);
      return files.list(folder);
    },
    expected: ["kept"],
  },
  {
    name: "removes a file that is being read, and reads its successor afresh",
    async observe(files, folder) {
      await save(files, `${folder}/tree/file`, [1]);
      const reader = await files.openRead(`${folder}/tree/file`);
      await files.remove(`${folder}/tree`);
      await save(files, `${folder}/tree/file`, [2]);
      const successor = await files.openRead(`${folder}/tree/file`);
      reader.close();
      const seen = [[...successor.read(0, 1)], await contents(files, `${folder}/tree/file`)];
      successor.close();
      return seen;
    },
    expected: [[2], [2]],
  },
  {
    name: "tells what is missing",
    observe: async (files, folder) => [
      await failureOf(files.openRead(`${folder}/no/file`)),
      await failureOf(files.move(`${folder}/no/file`, `${folder}/other`)),
      await failureOf(files.remove(`${folder}/no/file`)),
      await files.size(`${folder}/no/file`),
      await files.list(`${folder}/no`),
    ],
    expected: ["FileMissing", "FileMissing", "no failure", null, []],
  },
  {
    name: "tells the free space",
    async observe(files, folder) {
      await save(files, `${folder}/file`, [1]);
      return ((await files.freeBytes(folder)) ?? 0) > 1_000_000;
    },
    expected: true,
  },
];
