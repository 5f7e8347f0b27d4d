import { type ChildProcess, execFile, spawn } from "node:child_process";
import { rmSync } from "node:fs";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

/** Debian's `wordpress` package. */
const DEFAULT_SOURCE_DIRECTORY = "/usr/share/wordpress";

export interface WordPressPost {
  title: string;
  content?: string;
  excerpt?: string;
  /** A negative value schedules the post. */
  minutesAgo?: number;
  /** "parent/child" creates a child category. */
  categories?: string[];
  tags?: string[];
  author?: string;
  status?: "publish" | "draft" | "private";
  password?: string;
  /** A JPEG file, for the featured image. */
  imagePath?: string;
  imageCaption?: string;
}

export interface WordPressSite {
  url: string;
  /** A temporary directory, which close removes. */
  directory: string;
  /** Resolves to the ids of the posts. */
  publishPosts(posts: WordPressPost[]): Promise<string[]>;
  /** fields are those of wp_update_post, such as post_title. */
  updatePost(postId: string, fields: Record<string, string>): Promise<void>;
  deletePosts(postIds: string[]): Promise<void>;
  /** Makes these files of plugins/, without extension, the only active plugins. */
  setPlugins(names: string[]): Promise<void>;
  close(): void;
}

/** Debian's tree has relative symbolic links, and a wp-config.php that reads /etc. */
async function copyWordPress(siteDirectory: string): Promise<void> {
  const source = process.env.WORDPRESS_SOURCE ?? DEFAULT_SOURCE_DIRECTORY;
  const names = (await fs.readdir(source)).filter((name) =>
    /^wp-(admin|includes)$|^(?!wp-config).*\.php$/.test(name),
  );
  await fs.mkdir(path.join(siteDirectory, "wp-content"), { recursive: true });
  await promisify(execFile)("cp", [
    "-RL",
    ...names.map((name) => path.join(source, name)),
    path.join(__dirname, "php/wp-config.php"),
    siteDirectory,
  ]);
}

/** Resolves to the first match of pattern in the server's log. */
function waitForLog(server: ChildProcess, pattern: RegExp): Promise<string> {
  let log = "";
  return new Promise((resolve, reject) => {
    server.stderr?.on("data", function readLog(chunk) {
      log += chunk;
      const match = pattern.exec(log);
      if (!match) return;
      server.stderr?.off("data", readLog);
      resolve(match[0]);
    });
    server.on("error", reject);
    server.on("exit", () =>
      reject(new Error(`${server.spawnfile} exited: ${log}`)),
    );
  });
}

/** Serves an empty stock WordPress on 127.0.0.1, with a temporary MariaDB. */
export async function startWordPress(port = 0): Promise<WordPressSite> {
  // Its mode is 700, and the socket in it is the only way to reach the database.
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "wordpress-"));
  const pluginDirectory = path.join(directory, "site/wp-content/mu-plugins");
  const servers: ChildProcess[] = [];

  function startServer(program: string, args: string[]): ChildProcess {
    const server = spawn(program, args, {
      cwd: directory,
      stdio: ["ignore", "ignore", "pipe"],
      env: { PATH: `${process.env.PATH}:/usr/sbin`, NODE_ENV: "test" },
    });
    servers.push(server);
    return server;
  }

  async function runPhp(script: string, input: string): Promise<string> {
    const scriptPath = path.join(__dirname, "php", script);
    const php = promisify(execFile)("php", [scriptPath], { cwd: directory });
    php.child.stdin?.end(input);
    return (await php).stdout;
  }

  async function runAction<Result>(
    action: string,
    ...args: unknown[]
  ): Promise<Result> {
    const input = JSON.stringify({ action, arguments: args });
    return JSON.parse(await runPhp("edit.php", input));
  }

  function close(): void {
    process.off("exit", close);
    // The data is temporary, so MariaDB need not flush it.
    servers.forEach((server) => server.kill("SIGKILL"));
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
  process.on("exit", close);

  try {
    await fs.mkdir(path.join(directory, "db"));
    const database = startServer("mariadbd", [
      "--no-defaults",
      `--user=${os.userInfo().username}`,
      `--datadir=${directory}/db`,
      `--tmpdir=${directory}`,
      `--socket=${directory}/db.sock`,
      "--skip-networking",
      // This makes mariadb-install-db unnecessary.
      "--skip-grant-tables",
      "--innodb-log-file-size=8M",
      "--innodb-flush-log-at-trx-commit=0",
    ]);
    await Promise.all([
      waitForLog(database, /ready for connections/),
      copyWordPress(path.join(directory, "site")),
    ]);
    const url = await waitForLog(
      startServer("php", ["-S", `127.0.0.1:${port}`, "-t", "site"]),
      /http:\/\/[\d.:]+(?=\) started)/,
    );
    await runPhp("install.php", url);

    return {
      url,
      directory,
      publishPosts: (posts) => runAction("publish", posts),
      updatePost: (postId, fields) => runAction("update", postId, fields),
      deletePosts: (postIds) => runAction("delete", postIds),
      async setPlugins(names) {
        await fs.rm(pluginDirectory, { recursive: true, force: true });
        for (const name of names) {
          await fs.cp(
            path.join(__dirname, "plugins", `${name}.php`),
            path.join(pluginDirectory, `${name}.php`),
          );
        }
      },
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}
