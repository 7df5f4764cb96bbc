import type { AuthBrowser } from '../../client/device/authBrowser';

export const authBrowser: AuthBrowser = {
  returnUrl: `${location.origin}/signed-in.html`,
  async sha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return btoa(String.fromCharCode(...new Uint8Array(digest)));
  },
  open: (url) =>
    new Promise((resolve) => {
      const channel = new BroadcastChannel('licol-sign-in');
      function finish(returnedTo: string | null) {
        channel.close();
        resolve(returnedTo);
      }
      channel.onmessage = ({ data }: MessageEvent<string>) => finish(data);
      // The server's headers cut the pop-up off from this page, so a click here is the only sign of giving up.
      window.addEventListener('pointerdown', () => finish(null), { once: true });
      window.open(url, '_blank', 'width=420,height=560');
    }),
};
