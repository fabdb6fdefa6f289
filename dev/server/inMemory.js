// Another thread cannot see a database that is in memory, so the workers' tasks run on this one.
function startWorkers({ db, media }) {
  async function prepare({ now, actor }, { url, name }, input, progress = () => {}) {
    const work = (await import(url))[name];
    return () => work({ db, media, now, actor, progress }, input);
  }
  const run = async (...task) => (await prepare(...task))();
  const read = async (...task) => db.atomically(await prepare(...task));
  return {
    read,
    analyse: read,
    job: run,
    draw: run,
    close: async () => {},
  };
}

/** Handed to `openServices`, this runs the real server on a database that lasts as long as the process. */
export const IN_MEMORY = { databaseFile: ':memory:', startWorkers };
