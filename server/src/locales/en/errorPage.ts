export const errorPage = {
  title: 'That did not work',
  notFound: 'Check that you have the whole link, or ask for a new one.',
  badRequest: 'Go back, reload the page and try again.',
};
