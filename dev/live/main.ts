import { timerClock } from '../../src/services/timerClock';
import { createNodeAdapter } from './createNodeAdapter';
import { FileStorage } from './FileStorage';
import { parseOptions, USAGE } from './parseOptions';
import { runLiveCheck } from './runLiveCheck';

const SAVE_INTERVAL_MS = 5000;

function printMessage(message: string): void {
  process.stderr.write(`${message}\n`);
}

/** A reader such as `head` closes the pipe before the output ends. */
function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') {
    throw error;
  }
}

async function main(): Promise<void> {
  process.stdout.on('error', ignoreClosedPipe);
  process.stderr.on('error', ignoreClosedPipe);
  const args = process.argv.slice(2);
  if (args.includes('--help')) {
    process.stdout.write(`${USAGE}\n`);
    return;
  }
  const options = parseOptions(args, process.env);
  const storage = new FileStorage(options.stateFile);
  // An unwritable path fails here, before any request.
  storage.saveFile();
  // An interrupted run continues from the last save.
  const saveTimer = setInterval(() => storage.saveFile(), SAVE_INTERVAL_MS);

  const httpAdapter = createNodeAdapter(options.origin);
  const { csvText, exitCode } = await runLiveCheck(options, {
    httpAdapter,
    storage,
    clock: timerClock,
    printMessage,
  }).finally(() => clearInterval(saveTimer));
  process.stdout.write(csvText);
  storage.saveFile();
  process.exitCode = exitCode;
}

main().catch((error: Error) => {
  printMessage(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
