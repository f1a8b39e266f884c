export const everyDay = (periods) => ({ weekly: Array(7).fill(periods), special: {} });

/** A store in Tokyo that never closes, as `GET /stores` lists it. */
export const madeUpStore = (code, fields = {}) => ({
  code,
  name: `Store ${code}`,
  address: '1-1 Sample Street',
  lat: 35.68,
  lon: 139.76,
  timeZone: 'Asia/Tokyo',
  seats: 3,
  hours: everyDay([{ opens: 0, closes: 1440 }]),
  clock: { offsetMinutes: 540, nextChange: null },
  ...fields,
});
