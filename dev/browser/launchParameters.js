/**
 * Reads a query parameter of the preview's URL: `api` is the server's origin, `token` signs in, and
 * `link` is a `lammah://` URL to launch with. The last two apply to one launch only.
 */
export const readLaunchParameter = (name, { isSingleUse } = {}) => {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  if (isSingleUse) {
    url.searchParams.delete(name);
    window.history.replaceState(null, "", url);
  }
  return value;
};
