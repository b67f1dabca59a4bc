const js = require("@eslint/js");
const importPlugin = require("eslint-plugin-import");
const react = require("eslint-plugin-react");
const reactHooks = require("eslint-plugin-react-hooks");
const globals = require("globals");

const SHIPPED = ["apps/**", "packages/**", "functions/**"];
const TESTS = ["**/*.test.js", "**/testing/**"];

const DEV = ["@hourkept/dev", "**/dev/**", "**/testing", "**/testing/**"];
const FIREBASE = ["firebase", "firebase/*", "@firebase/*"];
const REACT = ["react", "react-*", "expo", "expo-*"];
const REDUX = ["@reduxjs/*", "react-redux"];
const ours = (...names) => names.map((name) => `@hourkept/${name}`);

/** Imports run one way: dev → app → packages, and store or functions → engine. */
const mayNotImport = (folder, ...groups) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    "no-restricted-imports": ["error", { patterns: [DEV, ...groups].flat() }],
  },
});

const notOnHermes = (property, object) => ({
  ...(object && { object }),
  property,
  message: "Hermes lacks this, or the Intl API behind it.",
});

module.exports = [
  { ignores: ["**/dist/", "**/.expo/", "**/.cache/", "test-results/"] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat["jsx-runtime"],
  {
    plugins: { import: importPlugin },
    languageOptions: {
      ecmaVersion: "latest",
      sourceType: "module",
      parserOptions: { ecmaVersion: "latest", sourceType: "module" },
      globals: { ...globals.node, document: "readonly", window: "readonly" },
    },
    settings: {
      react: { version: "19.2" },
      "import/ignore": ["node_modules/(?!@hourkept)", "\\.png$"],
    },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/default": "error",
      "import/export": "error",
      "import/named": "error",
      "import/no-duplicates": "error",
      "react/prop-types": "off",
    },
  },
  {
    files: ["apps/**", "packages/ui/**"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  { files: [...TESTS, "test/**"], languageOptions: { globals: globals.jest } },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        ...["toSorted", "toRelative", "toHuman"].map((name) =>
          notOnHermes(name),
        ),
        ...["Object", "Map"].map((object) => notOnHermes("groupBy", object)),
        ...[
          "supportedValuesOf",
          "ListFormat",
          "PluralRules",
          "RelativeTimeFormat",
          "Segmenter",
        ].map((name) => notOnHermes(name, "Intl")),
      ],
    },
  },
  mayNotImport("apps", FIREBASE),
  mayNotImport("functions", REACT, ours("planner", "store", "services", "ui")),
  mayNotImport("packages/engine", FIREBASE, REACT, REDUX, ours("*")),
  mayNotImport("packages/services", REDUX, ours("*")),
  mayNotImport(
    "packages/store",
    FIREBASE,
    REACT,
    ours("planner", "services", "ui"),
  ),
  mayNotImport("packages/ui", FIREBASE, REDUX, ours("*")),
  {
    files: ["packages/engine/src/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[
          "MemberExpression[object.name=/^Date(Time)?$/][property.name='now']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
        ].map((selector) => ({
          selector,
          message: "Take `now` as an argument.",
        })),
      ],
    },
  },
];
