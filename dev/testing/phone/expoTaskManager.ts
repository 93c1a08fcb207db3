/** expo-task-manager: a task runs only if it was defined when the bundle loaded, and is registered. */
type TaskExecutor = (body: { data: unknown; error: null }) => Promise<unknown>;

const executors = new Map<string, TaskExecutor>();
export const registeredTasks = new Set<string>();

export function defineTask(taskName: string, executor: TaskExecutor): void {
  executors.set(taskName, executor);
}

export async function isTaskRegisteredAsync(taskName: string): Promise<boolean> {
  return registeredTasks.has(taskName);
}

export async function unregisterTaskAsync(taskName: string): Promise<void> {
  if (!registeredTasks.delete(taskName)) throw new Error(`Task '${taskName}' not found.`);
}

export async function runTask(taskName: string, data: unknown): Promise<void> {
  if (registeredTasks.has(taskName)) await executors.get(taskName)?.({ data, error: null });
}
