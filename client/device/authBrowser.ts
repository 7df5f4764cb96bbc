export interface AuthBrowser {
  returnUrl: string;
  /** Resolves to the address at which the browser came back, or to null when the rider closed it. */
  open(url: string): Promise<string | null>;
  /** In base64. */
  sha256(text: string): Promise<string>;
}
