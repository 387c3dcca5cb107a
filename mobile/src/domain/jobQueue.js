/** Gives `enqueue(job)`, which starts each job once the one before it has ended, however it ended. */
export function createJobQueue() {
  let lastJob = Promise.resolve();
  return (job) => (lastJob = lastJob.then(job, job));
}
