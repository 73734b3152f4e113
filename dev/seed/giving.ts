export async function seedGiving(_now: number): Promise<void> {}
