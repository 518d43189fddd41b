import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import * as v from 'valibot';
import { decodeValue } from '../../src/services/storage/decodeValue';
import { MemoryStorage } from '../../src/services/storage/MemoryStorage';

const stateSchema = v.object({
  apiKeyHash: v.string(),
  entries: v.record(v.string(), v.string()),
});
type State = v.InferOutput<typeof stateSchema>;

function hashApiKey(apiKey: string): string {
  return createHash('sha256').update(apiKey.toUpperCase()).digest('hex');
}

function readState(path: string | undefined): State | null {
  const text = path && existsSync(path) ? readFileSync(path, 'utf8') : '';
  const state = decodeValue(text, stateSchema);
  if (text !== '' && !state) {
    throw new Error(
      `--state-file ${path} is not a state file of this command, and is left unchanged`,
    );
  }
  return state;
}

/** Storage in memory that can be saved to `path`, with a hash of the key. */
export class FileStorage extends MemoryStorage {
  private apiKeyHash: string;

  constructor(
    private readonly path: string | undefined,
    state = readState(path),
  ) {
    super(state?.entries);
    this.apiKeyHash = state?.apiKeyHash ?? '';
  }

  /** Whether the stored reports came from `apiKey`. */
  belongsToKey(apiKey: string): boolean {
    return this.apiKeyHash === hashApiKey(apiKey);
  }

  assignKey(apiKey: string): void {
    this.apiKeyHash = hashApiKey(apiKey);
  }

  /** Renames a temporary file, so that an interrupted save keeps the old state. */
  saveFile(): void {
    if (this.path) {
      const state: State = {
        apiKeyHash: this.apiKeyHash,
        entries: Object.fromEntries(this.values),
      };
      writeFileSync(`${this.path}.tmp`, JSON.stringify(state), { mode: 0o600 });
      renameSync(`${this.path}.tmp`, this.path);
    }
  }
}
