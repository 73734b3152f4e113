export async function tickSweep(): Promise<void> {}
