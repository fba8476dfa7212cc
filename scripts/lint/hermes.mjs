/**
 * An ESLint rule: nothing that the type checker accepts and a phone lacks or gets wrong. It is for
 * the Hermes of React Native 0.86, with what React Native and Expo add. Review it at each upgrade.
 */
const TYPED_ARRAY = /^(Big)?(Uint|Int|Float)\d+(Clamped)?Array(Constructor)?$/;

const MISSING_GLOBALS = new Set(
  `Atomics Buffer CompressionStream crypto DecompressionStream FinalizationRegistry Float16Array
  Iterator MessageChannel SharedArrayBuffer Temporal WebAssembly Worker`.split(/\s+/),
);

/** By the name under which TypeScript's library declares each member. */
const MISSING_MEMBERS = {
  AbortSignal: "reason throwIfAborted",
  Array: "toSorted",
  ArrayBuffer: "detached maxByteLength resizable resize transfer transferToFixedLength",
  ArrayConstructor: "fromAsync",
  DataView: "getFloat16 setFloat16",
  Intl: "DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf",
  IteratorObject: "drop every filter find flatMap forEach map reduce some take toArray",
  Map: "getOrInsert getOrInsertComputed",
  MapConstructor: "groupBy",
  Math: "f16round sumPrecise",
  // Android has the first.
  NumberFormat: "formatToParts formatRange formatRangeToParts",
  DateTimeFormat: "formatRange formatRangeToParts",
  ObjectConstructor: "groupBy",
  ReadonlyArray: "toSorted",
  RegExpConstructor: "escape",
  TypedArray: "fromBase64 fromHex setFromBase64 setFromHex toBase64 toHex toReversed toSorted with",
  WeakMap: "getOrInsert getOrInsertComputed",
};

const ALL_MISSING = new Set(Object.values(MISSING_MEMBERS).flatMap((names) => names.split(" ")));

/** Options of Intl that iOS or Android ignores or gets wrong (Hermes's doc/IntlAPIs.md). */
const UNEVEN_INTL_OPTIONS = new Set(
  `compactDisplay dayPeriod formatMatcher fractionalSecondDigits notation numberingSystem
  roundingIncrement roundingMode roundingPriority signDisplay trailingZeroDisplay unit`.split(
    /\s+/,
  ),
);

export const hermes = {
  meta: {
    type: "problem",
    messages: {
      typedFrom:
        "On Hermes, this gives an empty array for an iterator. Use `new {{name}}([...items])`.",
      typedIterable: "On Hermes, this gives an empty array. Spread the items into an array first.",
      missing: "A phone has no {{name}}.",
      intlOption: "Intl's option {{name}} does not work alike on iOS and Android.",
      encoding: "A phone's TextDecoder reads UTF-8 alone.",
      parse:
        "Hermes reads impossible dates as real ones. Check that the date reads back as written.",
    },
  },
  create(context) {
    const { program, getTypeAtLocation: typeOf } = context.sourceCode.parserServices;
    const checker = program.getTypeChecker();
    const report = (node, messageId, name) => context.report({ node, messageId, data: { name } });
    const variantsOf = (node) => {
      const type = checker.getApparentType(typeOf(node).getNonNullableType());
      return type.isUnion() ? type.types : [type];
    };

    /** The interface or namespace that declares this member, in each type that the object may have. */
    function ownersOf(object, name) {
      return variantsOf(object)
        .flatMap((type) => type.getProperty(name)?.declarations ?? [])
        .map((declaration) => declaration.symbol.parent?.name ?? "");
    }

    function checkMember(node, object, key) {
      const name = key.name ?? key.value;
      if (name !== "from" && !ALL_MISSING.has(name)) {
        return;
      }
      for (const owner of new Set(ownersOf(object, name))) {
        const isTypedArray = TYPED_ARRAY.test(owner);
        if (isTypedArray && name === "from") {
          return report(node, "typedFrom", owner.replace("Constructor", ""));
        }
        if (MISSING_MEMBERS[isTypedArray ? "TypedArray" : owner]?.split(" ").includes(name)) {
          return report(node, "missing", `${owner}.${name}`);
        }
      }
    }

    const isIterableWithoutLength = (type) =>
      !type.getProperty("length") &&
      type.getProperties().some(({ escapedName }) => escapedName.startsWith("__@iterator"));

    return {
      MemberExpression: (node) => checkMember(node, node.object, node.property),
      "ObjectPattern > Property": (node) => checkMember(node, node.parent, node.key),

      NewExpression(node) {
        const [first] = node.arguments;
        const name = typeOf(node).symbol?.name ?? "";
        if (first && TYPED_ARRAY.test(name) && variantsOf(first).some(isIterableWithoutLength)) {
          report(node, "typedIterable");
        }
        if (first && name === "TextDecoder" && !/^utf-?8$/i.test(first.value ?? "utf-8")) {
          report(node, "encoding");
        }
      },

      "CallExpression[callee.object.name='Date'][callee.property.name='parse']": (node) =>
        report(node, "parse"),

      "ObjectExpression > Property"(node) {
        if (UNEVEN_INTL_OPTIONS.has(node.key.name)) {
          const object = context.sourceCode.parserServices.esTreeNodeToTSNodeMap.get(node.parent);
          const expected = checker.getContextualType(object)?.getNonNullableType();
          if (/^(Number|DateTime)FormatOptions$/.test(expected?.symbol?.name ?? "")) {
            report(node, "intlOption", node.key.name);
          }
        }
      },

      "Program:exit"(node) {
        const scope = context.sourceCode.getScope(node);
        const globals = [
          ...scope.through,
          ...scope.variables.flatMap(({ references }) => references),
        ];
        for (const { identifier, isValueReference } of globals) {
          if (isValueReference && MISSING_GLOBALS.has(identifier.name)) {
            report(identifier, "missing", identifier.name);
          }
        }
      },
    };
  },
};
