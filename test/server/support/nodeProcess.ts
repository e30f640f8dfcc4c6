import { spawn } from "node:child_process";
import { once } from "node:events";

const LISTENING_PATTERN = /listening at (http:\/\/[\d.:]+)/;

export type NodeProcess = {
  url: string;
  pid: number;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Resolves with the exit code, which is `null` after `SIGKILL`. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Resolves once the process prints "listening at <url>". Rejects with its output if it exits. */
export async function spawnNodeServer(
  args: string[],
  settings: Record<string, string>,
  command = process.execPath,
): Promise<NodeProcess> {
  const child = spawn(command, args, { env: { ...process.env, ...settings } });
  const exitCode = once(child, "close").then(([code]) => code as number | null);
  let output = "";

  const url = await new Promise<string>((resolve, reject) => {
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      const listeningUrl = output.match(LISTENING_PATTERN)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    }
    child.stdout.on("data", appendOutput);
    child.stderr.on("data", appendOutput);
    exitCode.then((code) => reject(new Error(`Exited with code ${code}: ${output}`)), reject);
  });

  return {
    url,
    pid: child.pid as number,
    getOutput: () => output,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exitCode;
    },
  };
}
