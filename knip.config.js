module.exports = {
  entry: [
    "dev/index.js",
    "dev/*.config.js",
    "benchmarks/*.mjs",
    "server/internal/web/static/*.js",
    "targets/*/expo-target.config.js",
    "tests/**/*.spec.js",
    "tests/jest/nodeCrypto.js",
  ],
  ignore: ["src/api/schema.d.ts"],
};
