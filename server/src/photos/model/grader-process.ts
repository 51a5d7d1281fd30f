import { type ChildProcess, fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { AppError } from '../../platform/errors';
import { workerPath } from '../../platform/paths';
import type { Reading } from './reading';

/** The process answers this id, unasked, once its model has loaded. */
const LOADED = 0;
/** A process that takes this long over anything is stuck. */
const ANSWER_TIMEOUT_MS = 180_000;

/** One run of the model's process, from its start to its exit. */
export class GraderProcess {
  readonly loaded: Promise<unknown>;
  private readonly child: ChildProcess;
  private readonly waiting = new Map<number, (answer: Reading | Error) => void>();
  private lastId = LOADED;

  constructor(weightsFile: string, threads: number) {
    this.child = fork(workerPath('grader'), [weightsFile, String(threads)], {
      execArgv: [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      // The pinned runtime has no telemetry; later ones do, unless this is set.
      env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    });
    // Set before the process starts its threads, which inherit it.
    if (this.child.pid)
      setPriority(this.child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
    this.child.on('message', ({ id, reading }: { id: number; reading: Reading }) =>
      this.waiting.get(id)?.(reading),
    );
    for (const ending of ['exit', 'error']) {
      this.child.on(ending, () => {
        for (const answer of this.waiting.values())
          answer(new AppError('unavailable', 'The photo model stopped.'));
      });
    }
    this.loaded = this.answerTo(LOADED);
  }

  get alive() {
    return this.child.connected && !this.child.killed;
  }

  read(bytes: Uint8Array) {
    const id = ++this.lastId;
    this.child.send({ id, bytes });
    return this.answerTo(id);
  }

  stop() {
    this.child.kill();
  }

  private answerTo(id: number) {
    return new Promise<Reading>((resolve, reject) => {
      const watchdog = setTimeout(() => this.stop(), ANSWER_TIMEOUT_MS);
      this.waiting.set(id, (answer) => {
        clearTimeout(watchdog);
        this.waiting.delete(id);
        if (answer instanceof Error) reject(answer);
        else resolve(answer);
      });
    });
  }
}
