// Starts the dev server, and Expo once the server is ready. Extra arguments go to `expo start`.
import { execFileSync, spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { createInterface } from "node:readline";

if (existsSync(".env")) process.loadEnvFile(".env");

execFileSync("go", ["-C", "server", "build", "-o", "bin/", "./dev"], { stdio: "inherit" });

const children = [];
const stopChildren = () => children.forEach((child) => child.kill());

const startChild = (command, commandArguments, stdio) => {
  const child = spawn(command, commandArguments, { stdio });
  children.push(child);
  child.on("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  return child;
};

const server = startChild("server/bin/dev", [], ["ignore", "pipe", "inherit"]);
createInterface({ input: server.stdout }).on("line", (line) => {
  console.log(line);
  if (line.startsWith("Dev server ready"))
    startChild("expo", ["start", "dev", "--dev-client", ...process.argv.slice(2)], "inherit");
});
process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
