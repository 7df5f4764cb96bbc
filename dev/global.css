@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone keeps a covered screen laid out. With no size, its lists would draw every row and lose their place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
