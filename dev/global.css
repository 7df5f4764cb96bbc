@tailwind base;
@tailwind components;
@tailwind utilities;

/* On a phone, a long word breaks rather than push its neighbours off the screen. */
@layer base {
  [dir='auto'] {
    min-width: 0;
  }
}

/* A phone keeps a covered screen laid out. With no size, its lists would draw every row and lose their place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
