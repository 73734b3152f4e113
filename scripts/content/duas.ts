export async function writeDuas(): Promise<void> {}
