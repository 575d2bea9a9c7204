const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "@?expo",
  "standard-navigation",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.js"],
  modulePathIgnorePatterns: ["<rootDir>/(artifacts|server)/"],
  setupFiles: ["<rootDir>/tests/jest/setup.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
});

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
