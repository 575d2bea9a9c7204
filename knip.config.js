module.exports = {
  entry: [
    "dev/index.js",
    "dev/*.config.js",
    "benchmarks/*.mjs",
    "targets/*/expo-target.config.js",
    "tests/**/*.spec.js",
    "tests/jest/nodeCrypto.js",
  ],
  ignore: ["src/api/schema.d.ts"],
};
