import type { ProductSubscription } from 'expo-iap';

import type { Offer } from './billing';

export interface StoreOffer extends Offer {
    /** Android buys the first offer unless it is told which one was shown. */
    offerToken: string | null;
}

const ISO_UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const periodText = (count: number, unit: string): string => (count === 1 ? unit : `${count} ${unit}s`);

export function offerOf(product: ProductSubscription): StoreOffer | null {
    const { id } = product;
    if (product.platform === 'ios') {
        const unit = product.subscriptionPeriodUnitIOS;
        if (!unit || unit === 'empty') return null;
        return {
            id,
            price: product.displayPrice,
            period: periodText(Number(product.subscriptionPeriodNumberIOS ?? 1), unit),
            offerToken: null,
        };
    }
    // The base plan has a single phase, so the price shown is the price charged from the first day.
    const basePlan = product.subscriptionOffers.find(
        offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1
    );
    const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
    const [, count, unit] = /^P(\d+)([DWMY])$/.exec(phase?.billingPeriod ?? '') ?? [];
    if (!phase || !unit || !basePlan.offerTokenAndroid) return null;
    return {
        id,
        price: phase.formattedPrice,
        period: periodText(Number(count), ISO_UNITS[unit]!),
        offerToken: basePlan.offerTokenAndroid,
    };
}
