/** An ESLint rule: imports point one way, however their path is spelt. */
import { isBuiltin } from "node:module";
import { dirname, join, relative, resolve, sep } from "node:path";

const SOURCES = resolve(import.meta.dirname, "../../src");

const SHARED = ["rules", "types"];
const SCREEN_SIDE = ["screens", "components", "theme", "lang", "store", ...SHARED];

/** What each part of src may import beside itself. The first match is a file's layer. */
const LAYERS = {
  app: [...SCREEN_SIDE, "platform"],
  screens: SCREEN_SIDE,
  components: SCREEN_SIDE,
  theme: SHARED,
  lang: SHARED,
  store: ["engine", ...SHARED],
  cli: ["platform", "engine", "lang", ...SHARED],
  platform: ["engine", ...SHARED],
  "engine/pdf": SHARED,
  "engine/workbench": ["engine/pdf", ...SHARED],
  "engine/steps": ["engine/workbench", "engine/pdf", ...SHARED],
  engine: SHARED,
  rules: ["types"],
  types: [],
};

/** These run on every platform, so they import none. */
const PORTABLE = ["engine", ...SHARED];
const PLATFORM_PACKAGE = /^(@reduxjs\/|@?(react|expo)($|[-/]))/;

const inSources = (path) => relative(SOURCES, path).replaceAll(sep, "/");
const isWithin = (path, layer) => `${path.replace(/\..*/, "")}/`.startsWith(`${layer}/`);

export const layers = {
  meta: {
    type: "problem",
    messages: {
      wrongWay: "src/{{layer}} may not import {{source}}: see docs/architecture.md.",
      noLayer: "Give this folder its layer in scripts/lint/layers.mjs.",
    },
  },
  create(context) {
    const file = inSources(context.filename);
    const layer = Object.keys(LAYERS).find((name) => isWithin(file, name));
    if (!layer) {
      return { Program: (node) => context.report({ node, messageId: "noLayer" }) };
    }

    function isAllowed(source) {
      if (!/^(\.|@\/)/.test(source)) {
        const isPortable = PORTABLE.some((name) => isWithin(file, name));
        return !(isPortable && (PLATFORM_PACKAGE.test(source) || isBuiltin(source)));
      }
      const target = inSources(
        source.startsWith("@/")
          ? join(SOURCES, source.slice(2))
          : join(dirname(context.filename), source),
      );
      // Data, such as package.json or an image, belongs to no layer.
      const isData = target.startsWith("../") && /\.(json|png|ttf)$/.test(target);
      return isData || [layer, ...LAYERS[layer]].some((name) => isWithin(target, name));
    }

    function check(node) {
      const source = node?.value;
      if (typeof source === "string" && !isAllowed(source)) {
        context.report({ node, messageId: "wrongWay", data: { layer, source } });
      }
    }
    return {
      "ImportDeclaration, ImportExpression, TSImportType": (node) => check(node.source),
      "ExportAllDeclaration, ExportNamedDeclaration": (node) => check(node.source),
      "CallExpression[callee.name='require']": (node) => check(node.arguments[0]),
    };
  },
};
