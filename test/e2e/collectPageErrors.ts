/** Returns an array that receives each uncaught error, console error and console warning of `page`. */
export function collectPageErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type()))
      errors.push(message.text());
  });
  return errors;
}
