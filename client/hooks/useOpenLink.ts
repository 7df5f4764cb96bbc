import { useRuntime } from './useStores';

/** Opens a `tel:`, `sms:`, `mailto:`, maps or web address, and says so when the phone cannot. */
export function useOpenLink() {
  const { devices, feedback, i18n } = useRuntime();
  return (url: string) =>
    void devices.links
      .open(url)
      .catch(() => feedback.toast({ tone: 'error', message: i18n.t('errors.noApp') }));
}
