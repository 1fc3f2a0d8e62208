// Starts the dev server, then Expo. Expo gets the terminal, so its QR code and keys work.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';

const rootDirectory = path.dirname(import.meta.dirname);
const serverDirectory = path.join(rootDirectory, 'server');
const serverPort = process.env.PORT ?? '4000';
const childProcesses = [];

function stopChildProcesses() {
  childProcesses.forEach((childProcess) => childProcess.kill());
}

/** When the started process exits, the other one is stopped too. */
function startNodeProcess(nodeArguments, options) {
  const childProcess = spawn(process.execPath, nodeArguments, options);
  childProcesses.push(childProcess);
  childProcess.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildProcesses();
  });
  return childProcess;
}

function startExpo() {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  startNodeProcess([expoCliPath, 'start', 'dev', ...process.argv.slice(2)], {
    cwd: rootDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: serverPort },
  });
}

function startServer(onReady) {
  const server = startNodeProcess(['--import', 'tsx', 'dev/main.ts'], {
    cwd: serverDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, PORT: serverPort },
  });
  server.stdout.pipe(process.stdout);

  // The server prints the simulator's address once it has migrated and seeded the database.
  const lines = createInterface({ input: server.stdout });
  lines.on('line', function handleLine(line) {
    if (line.includes('Simulator')) {
      lines.off('line', handleLine);
      onReady();
    }
  });
}

if (!existsSync(path.join(serverDirectory, 'node_modules'))) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);
startServer(startExpo);
