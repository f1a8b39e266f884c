import type { Photo, PhotoView } from '@salon/domain/charts/chart';
import { SECOND_MS } from '@salon/domain/time/duration';
import { useMemo, useState } from 'react';
import { keepPhoto } from './keep-photo';
import { releasePhotos } from './release-photos';

const PATIENCE_MS = 15 * SECOND_MS;

export type ChangePhoto = (view: PhotoView, photo: Photo | undefined) => void;

interface State {
  loading: PhotoView[];
  /** The source of the last choice, if its picture did not arrive. */
  failed?: Photo['source'];
}

interface Actions {
  /** Copies the picture at `uri` into the app's storage. It replaces any choice still on its way to that view. */
  take: (view: PhotoView, uri: string, photo: Omit<Photo, 'file'>) => void;
  /** Marks or removes a photo. */
  change: ChangePhoto;
  /** Waits for the pictures on their way, and tells whether they all arrived. */
  settled: () => Promise<boolean>;
  abandon: () => void;
}

export type PhotoIntake = State & Actions;

function createActions(onChange: ChangePhoto, show: (state: State) => void): Actions {
  const awaited = new Map<PhotoView, { end: (arrived?: boolean) => void; ended: Promise<boolean> }>();

  return {
    take(view, uri, photo) {
      awaited.get(view)?.end();
      let end = (_arrived?: boolean): void => {};
      const ended = new Promise<boolean>((resolve) => {
        const timer = setTimeout(() => end(false), PATIENCE_MS);
        end = (arrived = true) => {
          if (!isWanted()) return;
          clearTimeout(timer);
          awaited.delete(view);
          show({ loading: [...awaited.keys()], failed: arrived ? undefined : photo.source });
          resolve(arrived);
        };
      });
      const isWanted = (): boolean => awaited.get(view)?.ended === ended;
      awaited.set(view, { end, ended });
      show({ loading: [...awaited.keys()] });
      keepPhoto(uri).then(
        (file) => {
          if (isWanted()) onChange(view, { ...photo, file });
          else void releasePhotos([file]);
          end();
        },
        () => end(false),
      );
    },
    change(view, photo) {
      if (!photo) awaited.get(view)?.end();
      onChange(view, photo);
    },
    async settled() {
      for (const { ended } of awaited.values()) if (!(await ended)) return false;
      return true;
    },
    abandon() {
      for (const { end } of awaited.values()) end();
    },
  };
}

/** The pictures that a screen is waiting for. It keeps the first `onChange`. */
export function usePhotoIntake(onChange: ChangePhoto): PhotoIntake {
  const [state, setState] = useState<State>({ loading: [] });
  const [actions] = useState(() => createActions(onChange, setState));
  return useMemo(() => ({ ...state, ...actions }), [state, actions]);
}
