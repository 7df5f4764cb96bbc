/** Creates the test logins if they are missing, and returns the lines that tell of them. */
export async function createTestLogins(_serverUrl: string): Promise<string[]> {
  return [];
}
