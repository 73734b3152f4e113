export async function writeQuran(): Promise<void> {}
