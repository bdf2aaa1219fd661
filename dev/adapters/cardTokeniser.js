export async function tokeniseCard() {}
