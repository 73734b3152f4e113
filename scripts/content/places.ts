export async function writePlaces(): Promise<void> {}
