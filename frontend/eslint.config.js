const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");

/** Props and options whose value the user reads or hears. */
const TEXT_PROPS = [
  ".*[lL]abel",
  ".*[hH]int",
  ".*[tT]itle",
  "caption",
  "description",
  "error",
  "message",
  "placeholder",
];

/** Imports run one way: routes → components → queries → api, and dev/ → src/. */
const FORBIDDEN_IMPORTS = [
  { target: ["src", "index.tsx"], from: ["dev", "tests"] },
  { target: "src/components", from: "src/app" },
  { target: "src/queries", from: ["src/app", "src/components"] },
  {
    target: "src/api",
    from: ["src/app", "src/components", "src/queries", "src/context", "src/hooks"],
  },
];

module.exports = defineConfig([
  globalIgnores(["**/.expo", "**/dist", "android", "ios", "src/api/schema.ts"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: __dirname } } },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: FORBIDDEN_IMPORTS }],
      "max-lines": ["error", 300],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
      // TypeScript performs these checks, without parsing every dependency again.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/{app,components}/**/*.{ts,tsx}"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": { include: TEXT_PROPS },
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `Property[key.name=/^(${TEXT_PROPS.join("|")})$/] > Literal[value=/^[A-Z]/]`,
          message: "Translate text that users see with t().",
        },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "expo-router",
              importNames: ["useGlobalSearchParams", "useLocalSearchParams"],
              message: "Use useRouteParams, which does not decode values twice.",
            },
          ],
          patterns: [
            {
              group: ["axios", "@/api/*", "!@/api/errors"],
              allowTypeImports: true,
              message: "Call the API through a hook in @/queries.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
