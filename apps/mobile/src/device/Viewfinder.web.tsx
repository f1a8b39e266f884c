import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { toJpeg } from './jpeg.web';
import type { ViewfinderProps } from './Viewfinder';

export function Viewfinder({ facing, onReady, onFailure, ref }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    let closed = false;
    const facingMode = facing === 'front' ? 'user' : 'environment';
    // A page on plain HTTP has no `mediaDevices`, and fails here too.
    const open = async (): Promise<MediaStream> =>
      navigator.mediaDevices.getUserMedia({ video: { facingMode, width: { ideal: 1280 } } });
    const opening = open().then(
      (stream) => {
        if (!closed && video.current) video.current.srcObject = stream;
        return stream.getTracks();
      },
      () => {
        fail();
        return [];
      },
    );
    return () => {
      closed = true;
      void opening.then((tracks) => {
        for (const track of tracks) track.stop();
      });
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async take() {
      const frame = await createImageBitmap(video.current as HTMLVideoElement);
      return URL.createObjectURL(await toJpeg(frame, Number.POSITIVE_INFINITY, 0.95));
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      tabIndex={-1}
      autoPlay
      muted
      playsInline
      onLoadedData={onReady}
      // Only the preview is mirrored, as people expect of a selfie.
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
