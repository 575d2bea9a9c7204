const PURCHASES_URL = "**/api/v1/purchases";

/** Pays for the monthly plan on the open paywall while the server fails to take the receipt. */
export const purchaseWithFailedUpload = async (app) => {
  await app.page.route(PURCHASES_URL, (route) => route.abort());
  await app.pressButton("اشتركي شهريًا");
  await app.getButton("تفعيل الاشتراك").waitFor();
  await app.page.unroute(PURCHASES_URL);
};
