/** How long the slower property tests run. `npm run test:long` gives them four. */
export const ROUNDS = Number(process.env.TEST_ROUNDS ?? 1);
