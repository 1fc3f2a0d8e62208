import { useAudioPlayerStatus, type AudioPlayer } from 'expo-audio';
import type { ReactElement } from 'react';

import type { StoredFile } from '../../api/generated';
import { AudioControls } from './AudioControls';
import { useAudioPlayback } from './AudioPlaybackProvider';

// A player reports a position slightly short of the duration when it stops at the end.
const END_TOLERANCE_SECONDS = 0.2;

interface AudioAttachmentProps {
  file: StoredFile;
  isInverse: boolean;
}

function getDurationSeconds(file: StoredFile): number {
  return (file.durationMs ?? 0) / 1000;
}

/** Only this component subscribes to the player, so its progress re-renders nothing else. */
function CurrentAudio({
  player,
  file,
  isInverse,
}: AudioAttachmentProps & { player: AudioPlayer }): ReactElement {
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const durationSeconds = duration > 0 ? duration : getDurationSeconds(file);
  const hasEnded = !playing && currentTime >= durationSeconds - END_TOLERANCE_SECONDS;

  async function resumePlayback(): Promise<void> {
    if (hasEnded) await player.seekTo(0);
    player.play();
  }

  return (
    <AudioControls
      isInverse={isInverse}
      isPlaying={playing}
      positionSeconds={hasEnded ? 0 : currentTime}
      durationSeconds={durationSeconds}
      onToggle={playing ? () => player.pause() : () => void resumePlayback()}
      onSeek={(seconds) => void player.seekTo(seconds)}
    />
  );
}

export function AudioAttachment({ file, isInverse }: AudioAttachmentProps): ReactElement {
  const { player, currentFileId, loadingFileId, playFile } = useAudioPlayback();
  if (currentFileId === file.id) {
    return <CurrentAudio player={player} file={file} isInverse={isInverse} />;
  }
  return (
    <AudioControls
      isInverse={isInverse}
      isPlaying={false}
      isLoading={loadingFileId === file.id}
      positionSeconds={0}
      durationSeconds={getDurationSeconds(file)}
      onToggle={() => playFile(file)}
      onSeek={() => playFile(file)}
    />
  );
}
