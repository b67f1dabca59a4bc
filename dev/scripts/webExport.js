import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";
import sirv from "sirv";
import { ROOT, run } from "./processes.js";

export const WEB_EXPORT = join(ROOT, "dev/dist");

/** Builds a minified export of the dev entry. */
export const exportWeb = () =>
  run("expo", ["export", "--platform", "web", "--output-dir", WEB_EXPORT], {
    cwd: join(ROOT, "dev"),
    stdio: ["ignore", "ignore", "inherit"],
  });

/** Serves the export on a free port, whose address child processes get as APP_URL. */
export const serveWeb = async () => {
  const server = createServer(sirv(WEB_EXPORT, { dev: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
};
