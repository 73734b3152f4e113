export async function seedGuides(_now: number): Promise<void> {}
