import type { Purchase } from 'expo-iap';

import type { Entitlement } from './billing';

/** False while a payment is pending, or the subscription is on hold. */
export const isPaid = (purchase: Purchase): boolean =>
    purchase.purchaseState === 'purchased' && !('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid);

export const isAcknowledged = (purchase: Purchase): boolean =>
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;

export const entitlementOf = (purchase: Purchase): Entitlement => ({
    isPro: true,
    expiresAt: ('expirationDateIOS' in purchase && purchase.expirationDateIOS) || null,
});
