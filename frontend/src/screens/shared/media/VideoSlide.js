import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import SlideStatus from './SlideStatus';

/** A video with the system's controls. It plays while it is the visible slide. */
export default function VideoSlide({ url, viewport, isActive }) {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (isActive) player.play();
    else player.pause();
  }, [isActive, player]);

  return (
    <>
      <VideoView player={player} style={viewport} />
      <SlideStatus status={status} onRetry={() => player.replaceAsync(url)} />
    </>
  );
}
