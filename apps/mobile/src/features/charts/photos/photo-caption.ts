import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { say } from '@salon/domain/charts/card-phrases';
import type { PhotoMark, PhotoView } from '@salon/domain/charts/chart';

const VIEW_PHRASES = { front: 'viewFront', side: 'viewSide', back: 'viewBack' } as const;

/** "Like this · Front" */
export function photoCaption(
  { view, mark }: { view: PhotoView; mark: PhotoMark },
  language: CardLanguage,
): string {
  return `${say(mark, language)} · ${say(VIEW_PHRASES[view], language)}`;
}
