import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const REACT = "^(react|@react|expo|@expo|@gorhom|@shopify|lucide)";
const TOOLING = "(^|/)(dev|test|e2e|illustrator)/";
const folders = (...names) => `^\\.{1,2}/(.*/)?(${names.join("|")})/`;

const mayNotImport = (files, ...patterns) => ({
  files,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [TOOLING, ...patterns].map((regex) => ({
          regex,
          message: "See the import rules in docs/architecture.md.",
        })),
      },
    ],
  },
});

// Chromium and Node have these, so only the linter can keep them off the phone.
const MISSING_IN_HERMES = "Hermes, the phone's JavaScript engine, does not have this.";
const hermesRules = {
  "no-restricted-globals": ["error", { name: "crypto", message: MISSING_IN_HERMES }],
  "no-restricted-properties": [
    "error",
    { property: "toSorted", message: MISSING_IN_HERMES },
    { object: "Object", property: "groupBy", message: MISSING_IN_HERMES },
    { object: "Map", property: "groupBy", message: MISSING_IN_HERMES },
    { object: "AbortSignal", property: "timeout", message: MISSING_IN_HERMES },
  ],
};

export default defineConfig([
  globalIgnores([
    "**/.expo",
    "backend/published",
    "mobile/{dist,dist-phones,android,ios}",
    "e2e/.output",
    "dev/output",
  ]),
  js.configs.recommended,
  { rules: { eqeqeq: ["error", "smart"], "prefer-const": "error" } },
  {
    ignores: ["mobile/src/**", "recipe-rules/src/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["e2e/**", "dev/**"], languageOptions: { globals: globals.browser } },
  {
    files: ["mobile/**/*.js"],
    extends: [expo],
    settings: { "import/ignore": ["node_modules", "\\.png$"] },
    rules: {
      "import/named": "error",
      "import/default": "error",
      // The plugin's resolver cannot read package exports; the bundler checks these paths.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
    },
  },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
  { files: ["mobile/src/**", "recipe-rules/src/**"], rules: hermesRules },
  {
    files: ["mobile/src/{domain,store}/**", "recipe-rules/src/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[
          "NewExpression[callee.name=Date][arguments.length=0]",
          "MemberExpression[object.name=Date][property.name=now]",
          "CallExpression[callee.name=fetch]",
        ].map((selector) => ({ selector, message: "The clock and the network are handed in." })),
      ],
    },
  },

  mayNotImport(
    ["recipe-rules/src/**"],
    "^(?!\\.|(valibot|bignumber\\.js|fflate|base64-js|crc-32)$)",
  ),
  mayNotImport(["backend/src/**"], "mobile"),
  mayNotImport(["mobile/*.js", "mobile/src/**"], "backend"),
  mayNotImport(
    ["mobile/src/domain/**"],
    REACT,
    "redux",
    folders("api", "services", "store", "theme", "components", "screens", "navigation"),
  ),
  mayNotImport(
    ["mobile/src/store/**"],
    REACT,
    folders("api", "services", "theme", "components", "screens", "navigation"),
  ),
  mayNotImport(
    ["mobile/src/components/**"],
    "redux",
    "^@react-navigation",
    folders("api", "store", "screens", "navigation"),
  ),
  mayNotImport(["mobile/src/screens/**"], folders("api")),
]);
