import { type ReactNode, useEffect, useRef } from 'react';

import type { VideoViewProps } from './call-provider';

export function BrowserVideoView({ source, fit, isMirrored }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = source as MediaStream;
  }, [source]);
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
