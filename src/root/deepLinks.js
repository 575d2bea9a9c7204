/** Each pattern matches the part of a `lammah://` URL after the scheme. */
const DEEP_LINKS = [
  {
    // The home-screen widget opens this link.
    pattern: /^before-you-send$/,
    createRoute: () => ({
      name: "Main",
      params: { screen: "DraftCheck", params: { launchedAt: Date.now() } },
    }),
  },
  {
    // The share sheet opens this link. The timestamp makes a second share a new request.
    pattern: /^expo-sharing$/,
    createRoute: () => ({ name: "ImportChat", params: { sharedAt: Date.now() } }),
  },
  {
    pattern: /^test\/(\w+)$/,
    createRoute: (token) => ({ name: "CompatibilityLink", params: { token: token.toUpperCase() } }),
  },
  { pattern: /^invite$/, createRoute: () => ({ name: "Invite" }) },
  {
    pattern: /^invite\/(\w+)$/,
    createRoute: (code) => ({ name: "InviteEntry", params: { code } }),
  },
];

/** Returns the `{ name, params }` of the route that url opens, or null. */
export const parseDeepLink = (url) => {
  const path = url.match(/^lammah:\/+([^?#]*?)\/?(?:[?#]|$)/i)?.[1] ?? "";
  for (const { pattern, createRoute } of DEEP_LINKS) {
    const match = path.match(pattern);
    if (match) return createRoute(...match.slice(1));
  }
  return null;
};
