export const WAYS_TO_PAY = ['cash', 'card', 'contactless', 'transit_card', 'qr'] as const;
export type WayToPay = (typeof WAYS_TO_PAY)[number];
