import { expect, it } from "vitest";
import { partNames } from "@/rules/partNames";

it("numbers the parts", () => {
  expect(partNames("le:ase.PDF", "-ready", 2, ["le_ase-ready-split-1of3.pdf"])).toEqual([
    "le_ase-ready-split-1of2.pdf",
    "le_ase-ready-split-2of2.pdf",
  ]);
});

it("moves the whole set on when one of its names is taken", () => {
  const taken = ["LEASE-ready-split-2of2.pdf", "lease-ready-split-2-1of2.pdf"];
  expect(partNames("lease.pdf", "-ready", 2, taken)).toEqual([
    "lease-ready-split-3-1of2.pdf",
    "lease-ready-split-3-2of2.pdf",
  ]);
});

it("cuts a long name at the same place for every part", () => {
  const names = partNames("a".repeat(300), "-ready", 10, []);
  expect(new Set(names.map((name) => name.replace(/\d+of10/, ""))).size).toBe(1);
  expect(names.at(-1)).toHaveLength(255);
});
