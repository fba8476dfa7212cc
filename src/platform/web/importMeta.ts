/** Expo compiles `import.meta`, which PDFium reads, to a global that it defines only on the page. */
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });
