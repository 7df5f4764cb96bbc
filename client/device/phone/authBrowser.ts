import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from '../authBrowser';

const returnUrl = 'licol://auth';

export const authBrowser: AuthBrowser = {
  returnUrl,
  async open(url) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
  sha256: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
