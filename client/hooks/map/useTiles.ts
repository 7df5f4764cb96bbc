import { useOnline, useStores } from '../useStores';

export function useTiles() {
  const { serverUrl, folder } = useStores();
  return {
    tileUrl: `${serverUrl}/tiles/{z}/{x}/{y}.png`,
    tileFolder: `${folder}/tiles`,
    online: useOnline(),
  };
}
