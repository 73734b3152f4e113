export async function seedImams(_now: number): Promise<void> {}
