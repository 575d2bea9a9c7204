/** Opens a shared link's landing page, and launches the app as its button does on a phone. */
export const launchFromLandingPage = async (app, linkUrl) => {
  await app.page.goto(linkUrl);
  const link = await app.getControl("link", /في لمّاح/).getAttribute("href");
  await app.launch({ link });
};

/** Presses Share and returns the URL in the message, which the preview copies instead of sharing. */
export const shareLink = async (app) => {
  const dismissal = app.page.waitForEvent("dialog").then((dialog) => dialog.dismiss());
  await app.pressButton("مشاركة الرابط");
  await dismissal;
  return (await app.readClipboard()).match(/http\S+/)[0];
};

/** Returns a new user who has redeemed the inviter's code. */
export const createInvitee = async (server, inviter) => {
  const { code } = await inviter.callApi("GET", "/invites/summary");
  const invitee = await server.createUser();
  await invitee.callApi("POST", "/invites/redemptions", { code });
  return invitee;
};
