const { getDefaultConfig } = require("expo/metro-config");

// The tabs use Ionicons, so the router need not bundle Material Symbols.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

const config = getDefaultConfig(__dirname);
// The web build serves PDFium itself.
config.resolver.assetExts.push("wasm");

const FLAT_PDF_LIB = require.resolve("./scripts/flatPdfLib.js");
config.resolver.resolveRequest = (context, name, platform) =>
  name === "@cantoo/pdf-lib" && context.originModulePath !== FLAT_PDF_LIB
    ? { type: "sourceFile", filePath: FLAT_PDF_LIB }
    : context.resolveRequest(context, name, platform);

module.exports = config;
