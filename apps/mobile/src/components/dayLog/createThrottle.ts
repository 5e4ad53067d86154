type Task = () => void;

type Throttle = {
  /** Runs the first `task` of `key` at once, and its latest one at the end of the interval. */
  scheduleTask: (key: string, task: Task) => void;
  flushTasks: () => void;
};

export function createThrottle(intervalMs: number): Throttle {
  /** `null` marks a key whose only task of this interval has run. */
  const pendingTaskByKey = new Map<string, Task | null>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushTasks(): void {
    clearTimeout(timer);
    timer = undefined;
    for (const task of pendingTaskByKey.values()) task?.();
    pendingTaskByKey.clear();
  }

  function scheduleTask(key: string, task: Task): void {
    const isFirstTask = !pendingTaskByKey.has(key);
    pendingTaskByKey.set(key, isFirstTask ? null : task);
    if (isFirstTask) task();
    timer ??= setTimeout(flushTasks, intervalMs);
  }

  return { scheduleTask, flushTasks };
}
