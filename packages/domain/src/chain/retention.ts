// The draft privacy notice quotes these.

export const PLACES_KEPT_DAYS = 90;
/** From when a message is dealt with. */
export const MESSAGES_KEPT_DAYS = 365;
