export const history = { timeline: { title: 'History', search: 'Search' } };
