export async function startSweepTimer(): Promise<void> {}
