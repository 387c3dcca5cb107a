import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const REACT = "^(react|@react|expo|@expo|@gorhom|@shopify|@lucide)";
const SEE_THE_TABLE = "See the import rules in docs/architecture.md.";
const TOOLING = "(^|/)(dev|test|e2e|illustrator)/";

// The import table of docs/architecture.md: the folders of mobile/src that each one may import.
const UI = ["domain", "theme", "components", "store", "services"];
const APP_LAYERS = {
  domain: { folders: [], bans: [REACT, "redux"] },
  api: { folders: ["domain"], bans: ["redux"] },
  services: { folders: ["domain"], bans: ["redux"] },
  store: { folders: ["domain"], bans: [REACT] },
  theme: { folders: [], bans: ["redux"] },
  components: { folders: ["domain", "theme"], bans: ["redux", "^@react-navigation"] },
  screens: { folders: UI },
  navigation: { folders: [...UI, "screens"] },
  shell: { folders: [...UI, "screens", "navigation"] },
};

// Ours are far lighter in a browser.
const PRIMITIVES = {
  selector:
    "ImportDeclaration[source.value=react-native] > ImportSpecifier[imported.name=/^(View|Text|Pressable|Image)$/]",
  message: "Use the app's own: Text, Touchable, or one of components/primitives.",
};

const LOOSE_WORDS = {
  selector:
    "JSXElement[openingElement.name.name!=/^(Text|Remark)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=Literal])",
  message: "A phone draws words, and even a space, only inside a Text.",
};

const mayNotImport = (files, ...patterns) => ({
  files,
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [TOOLING, ...patterns].map((regex) => ({ regex, message: SEE_THE_TABLE })) },
    ],
  },
});

const layerZones = Object.entries(APP_LAYERS).map(([layer, { folders }]) => ({
  target: `mobile/src/${layer}`,
  from: "mobile/src",
  except: [layer, ...folders].map((folder) => `./${folder}`),
  message: SEE_THE_TABLE,
}));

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
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: layerZones }],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", ["external", "internal", "unknown"], "parent", "sibling"],
        },
      ],
      // The plugin's resolver cannot read package exports; the bundler checks these paths.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
    },
  },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
  { files: ["mobile/src/**", "recipe-rules/src/**"], rules: hermesRules },
  {
    files: ["mobile/src/**"],
    ignores: ["mobile/src/components/primitives/**"],
    rules: { "no-restricted-syntax": ["error", PRIMITIVES, LOOSE_WORDS] },
  },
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
  Object.entries(APP_LAYERS).map(([layer, { bans = [] }]) =>
    mayNotImport([`mobile/src/${layer}/**`], "backend", "^node:", ...bans),
  ),
]);
