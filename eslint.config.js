const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const PRODUCTION_FILES = ["index.js", "App.js", "src/**/*.js"];
const TEST_FILES = ["**/*.test.js", "tests/**/*.js"];

const platformRestrictions = [
  {
    selector: "Identifier[name='__DEV__']",
    message: "Pass a service from dev/ instead of branching on __DEV__.",
  },
  {
    selector: "BinaryExpression > Literal[value='web']",
    message: "Pass a browser implementation from dev/ instead of branching on the web platform.",
  },
  {
    selector:
      "Property > Identifier.key[name=/^(left|right)$|^(margin|padding|border).*(Left|Right)/]",
    message: "Use the start and end properties, which follow the layout direction.",
  },
];
const colorRestriction = {
  selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
  message: "Define colors in src/theme/.",
};
const arabicRestriction = {
  selector:
    ":matches(Literal[value=/[\\u0621-\\u064A]/], JSXText[value=/[\\u0621-\\u064A]/], TemplateElement[value.raw=/[\\u0621-\\u064A]/])",
  message: "Define Arabic text in src/i18n/.",
};

const devImport = { group: ["**/dev/**"], message: "Production code must not import dev/." };
const iconBarrelImport = {
  regex: "^lucide-react-native$",
  message: "Import lucide-react-native/icons/<name>; the barrel adds 2.6 MB to the bundle.",
};
const screenImport = {
  group: ["**/screens/**", "**/stack/**"],
  message: "Shared code must not import a screen or a navigator.",
};
const clientImport = {
  group: ["axios", "**/api/client"],
  message: "Screens call the server through the hooks in src/api/.",
};
const frameworkImport = {
  group: ["react", "react-*", "expo", "expo-*"],
  message: "The chat parser must not depend on React or Expo.",
};

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    "no-restricted-imports": ["error", { patterns: [devImport, iconBarrelImport, ...patterns] }],
  },
});

const restrictSyntax = (files, ...restrictions) => ({
  files,
  ignores: TEST_FILES,
  rules: { "no-restricted-syntax": ["error", ...platformRestrictions, ...restrictions] },
});

module.exports = defineConfig([
  globalIgnores([
    "dev/dist/",
    "artifacts/",
    "server/",
    "ios/",
    "android/",
    "**/.expo/",
    "src/api/schema.d.ts",
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "max-lines": ["error", 300],
      "max-params": ["error", 3],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  { files: PRODUCTION_FILES, rules: { "no-console": "error" } },
  restrictSyntax(PRODUCTION_FILES, colorRestriction, arabicRestriction),
  restrictSyntax(["src/theme/**"], arabicRestriction),
  restrictSyntax(["src/i18n/**", "src/chatExport/**"], colorRestriction),
  restrictImports(PRODUCTION_FILES),
  restrictImports(
    ["src/{api,components,context,hooks,i18n,services,theme,utils}/**"],
    screenImport,
  ),
  restrictImports(["src/screens/**"], clientImport),
  restrictImports(["src/chatExport/**"], screenImport, frameworkImport),
  {
    files: ["**/*.config.js", "{benchmarks,plugins,scripts}/**", "dev/scripts/**", ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
