export async function seedUpdates(_now: number): Promise<void> {}
