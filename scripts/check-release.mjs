// Builds the production bundles and binary, and fails if one holds dev code or exceeds its size limit.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";

const OUTPUT_DIRECTORY = "artifacts/release";
const MAX_BYTECODE_BYTES = 6_000_000;

const runCommand = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, { stdio: "inherit" });
const readJson = (filePath) => JSON.parse(readFileSync(filePath, "utf8"));

runCommand(
  "expo",
  "export",
  "-p",
  "ios",
  "-p",
  "android",
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
);
for (const [platform, { bundle }] of Object.entries(
  readJson(`${OUTPUT_DIRECTORY}/metadata.json`).fileMetadata,
)) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${bundle}`;
  const sources = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replace(process.cwd(), ""),
  );
  const { size } = statSync(bundlePath);
  assert(sources.includes("/App.js"), `${platform} source map does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests)\//.test(source)),
    [],
    `${platform} bundle contains dev code`,
  );
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${platform} bytecode size ${size} exceeds limit ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no dev code`);
}

runCommand("npm", "run", "build:server");
const binary = readFileSync("server/bin/lammah");
assert(binary.includes("lammah/internal/"), "server/bin/lammah does not list its packages");
assert(!binary.includes("lammah/dev"), "server/bin/lammah contains a package of server/dev");
console.log("server: no dev code");
