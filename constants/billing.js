// The non-consumable product's id in App Store Connect and in the Play Console.
export const PRO_PRODUCT_ID = 'app.spendby.pro';

// Applies to product and status queries, not to the purchase sheet or the sign-in prompt.
export const BILLING_TIMEOUT_MS = 10_000;
