export async function seedServices(_now: number): Promise<void> {}
