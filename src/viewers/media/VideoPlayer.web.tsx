import { useEffect, useImperativeHandle, useRef, type SyntheticEvent } from 'react';
import type { PlayerProps } from './player-types';

const product = 'Satchel';

type MediaEvent = SyntheticEvent<HTMLVideoElement>;

const knownDuration = ({ duration }: HTMLVideoElement) =>
  Number.isFinite(duration) ? duration : 0;

export function VideoPlayer(props: PlayerProps) {
  const { url, ref, speed, muted, onReady, onChange, onEnd, onFailure } = props;
  const video = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    // A browser that wants a tap first refuses, and the play button simply stays.
    play: () => void video.current?.play().catch(() => {}),
    pause: () => video.current?.pause(),
    seek(position) {
      if (video.current) video.current.currentTime = position;
    },
  }));

  useEffect(() => {
    const element = video.current!;
    element.setAttribute('x-webkit-airplay', 'deny');
    element.src = url;
    // The system's media panel would otherwise show the page's title.
    navigator.mediaSession.metadata = new MediaMetadata({ title: product });
    return () => {
      // Drops what the element has buffered now, not when it is collected.
      element.removeAttribute('src');
      element.load();
      navigator.mediaSession.metadata = null;
    };
  }, [url]);

  useEffect(() => {
    video.current!.playbackRate = speed;
  }, [speed]);

  const report = ({ currentTarget: element }: MediaEvent) =>
    element.readyState >= element.HAVE_METADATA &&
    onChange({
      position: element.currentTime,
      duration: knownDuration(element),
      playing: !element.paused,
      waiting:
        element.seeking || (!element.paused && element.readyState < element.HAVE_FUTURE_DATA),
    });

  return (
    <video
      ref={video}
      aria-hidden
      tabIndex={-1}
      muted={muted}
      preload="metadata"
      playsInline
      disablePictureInPicture
      disableRemotePlayback
      controlsList="nodownload nofullscreen noremoteplayback"
      style={filling}
      onLoadedMetadata={({ currentTarget: element }) =>
        onReady({ duration: knownDuration(element), hasPicture: element.videoWidth > 0 })
      }
      onDurationChange={report}
      onTimeUpdate={report}
      onPlay={report}
      onPlaying={report}
      onPause={report}
      onWaiting={report}
      onSeeking={report}
      onSeeked={report}
      onCanPlay={report}
      onEnded={onEnd}
      onError={onFailure}
    />
  );
}

// With no pointer events the browser offers no menu with "Save video as".
const filling = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  pointerEvents: 'none',
} as const;
