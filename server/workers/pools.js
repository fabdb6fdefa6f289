import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { MessageChannel, Worker } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { Problem } from '../../domain/errors/index.js';

// Long enough for a job that waited for another to begin.
const BETWEEN_JOBS_MS = 100;

/** Names an exported function for a worker to call: `task(import.meta.url, './dashboard.js', 'buildDashboard')`. */
export const task = (base, file, name) => ({ url: new URL(file, base).href, name });

/** A service that runs such a task in the reader thread. */
export const inReader = (base, file, name) => (ctx, input) => ctx.workers.read(ctx, task(base, file, name), input);

/** A service that runs such a task in the thread that keeps sales in memory. */
export const inAnalyser = (base, file, name) => (ctx, input) => ctx.workers.analyse(ctx, task(base, file, name), input);

/** A service that runs such a task as a job. */
export const inJob = (base, file, name) => (ctx, input) => ctx.workers.job(ctx, task(base, file, name), input);

function serveJob(port, db, onProgress) {
  let turn = null;
  const endTurn = () => turn?.then((end) => end());
  port.on('message', (message) => {
    if (message.type === 'progress') onProgress(message.value);
    if (message.type === 'endTurn') endTurn();
    if (message.type === 'takeTurn') {
      turn = db.takeTurn();
      turn.then(() => port.postMessage('yourTurn'));
    }
  });
  // A worker that dies in its turn must not keep it.
  port.on('close', endTurn);
}

/**
 * Threads for work that would hold up other requests. A task is called as `(ctx, input)`, like any service, with a
 * `ctx` of `db`, `media`, `now` and `actor`.
 */
export function createWorkers({ db, media }) {
  const pool = (readonly, options) =>
    new Piscina({
      filename: new URL('./thread.js', import.meta.url).href,
      workerData: { databaseFile: db.file, dataDir: media.dataDir, readonly },
      atomics: 'disabled',
      minThreads: 0,
      ...options,
    });
  // One analyser that stays, so that what it has loaded is loaded once. Job threads end, and so give their memory back.
  const analysers = pool(true, { maxThreads: 1, idleTimeout: Infinity });
  // Lists and documents wait neither for a dashboard nor for an import.
  const readers = pool(true, { maxThreads: 1, idleTimeout: Infinity });
  const drawers = pool(true, { maxThreads: 2, idleTimeout: 600_000 });
  const jobs = pool(false, {
    maxThreads: Math.max(2, Math.min(4, availableParallelism() - 1)),
    // Long enough for a preview to be read and published: a new thread has all its code to compile again.
    idleTimeout: 30_000,
    // Where cores are short, the threads that people are waiting on go first.
    niceIncrement: 15,
    // A ceiling also has the garbage collected sooner, which keeps a large import's peak down.
    resourceLimits: { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 24 },
  });

  const checkpointer = new Worker(new URL('./checkpointer.js', import.meta.url), { workerData: db.file });
  const checkpointerEnded = once(checkpointer, 'exit');
  const running = new Set();

  async function run(threads, { now, actor }, message, options) {
    const { result, problem } = await threads.run({ ...message, now, actor }, options);
    if (problem) throw new Problem(problem.code, problem.details);
    return result;
  }

  return {
    /** Runs a task that only reads, on one snapshot. */
    read: (ctx, target, input) => run(readers, ctx, { target, input }),

    /** Runs a task that reads sales, on one snapshot. */
    analyse: (ctx, target, input) => run(analysers, ctx, { target, input }),

    /** Runs a task that draws a document. */
    draw: (ctx, target, input) => run(drawers, ctx, { target, input }),

    /** Runs a long task, which may call `db.write()` and `ctx.progress(value)`. */
    async job(ctx, target, input, onProgress = () => {}) {
      const { port1, port2: port } = new MessageChannel();
      serveJob(port1, db, onProgress);
      const outcome = run(jobs, ctx, { target, input, port }, { transferList: [port] });
      running.add(outcome);
      try {
        return await outcome;
      } finally {
        running.delete(outcome);
        port1.close();
      }
    },

    /** Resolves once no job is running. */
    async finishJobs() {
      while (running.size > 0) await Promise.allSettled(running).then(() => pause(BETWEEN_JOBS_MS));
    },

    close() {
      checkpointer.postMessage('stop');
      return Promise.all([
        ...[analysers, readers, drawers, jobs].map((threads) => threads.destroy()),
        checkpointerEnded,
      ]);
    },
  };
}
