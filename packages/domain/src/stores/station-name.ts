const STATION_WORD = /\s*駅$|[\s-]+(station|sta\.?|stn\.?|eki)$/i;

export function tidySearch(text: string): string {
  return text.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** "Shibuya Station" is "Shibuya", and "渋谷駅" is "渋谷": maps name stations without the word. */
export function stationName(text: string): string {
  const tidy = tidySearch(text);
  return tidy.replace(STATION_WORD, '') || tidy;
}
