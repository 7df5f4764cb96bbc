/** The forms that hold unsaved text. A session that has ended waits for them, since they can still save on the phone. */
export function createUnsavedForms() {
  const forms = new Set<Promise<void>>();
  return {
    /** Returns what to call once the form is saved or dropped. */
    add() {
      let close: () => void;
      const closed = new Promise<void>((resolve) => (close = resolve));
      forms.add(closed);
      return () => {
        forms.delete(closed);
        close();
      };
    },
    allClosed: () => Promise.all(forms),
  };
}
