import { inLanguage } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { SetupError } from '../config/settings';

/** Runs a command's body. What the operator can mend is told in one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const mendable = error instanceof SetupError || error instanceof InvalidInput;
    console.error(mendable ? inLanguage(error.message, 'en') : error);
    process.exit(1);
  }
}

/** Riders' text must not drive the operator's terminal. */
export const printable = (text: string) => text.replace(/\p{C}+/gu, ' ');
