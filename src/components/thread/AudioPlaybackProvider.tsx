import { useMutation } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { downloadFile } from '../../api/files';
import type { StoredFile } from '../../api/generated';
import { useServices } from '../../services/services';
import { showErrorToast } from '../ui';

interface AudioPlayback {
  player: AudioPlayer;
  /** The file that `player` holds. */
  currentFileId: string | null;
  loadingFileId: string | null;
  playFile: (file: StoredFile) => void;
}

const AudioPlaybackContext = createContext<AudioPlayback | null>(null);

/** Gives a thread one player, so that one recording plays at a time and scrolling does not stop it. */
export function AudioPlaybackProvider({ children }: PropsWithChildren): ReactElement {
  const { deviceFiles } = useServices();
  const player = useAudioPlayer(null, { updateInterval: 100 });
  const [currentFileId, setCurrentFileId] = useState<string | null>(null);

  const {
    mutate: loadFile,
    isPending,
    variables,
  } = useMutation({
    async mutationFn(file: StoredFile) {
      // By default, the silent switch mutes a recording and other apps' music plays over it.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      return downloadFile(deviceFiles, file);
    },
    onError: showErrorToast,
  });
  const loadingFileId = isPending ? variables.id : null;

  const playback = useMemo(() => {
    function playFile(file: StoredFile): void {
      // A callback passed here runs only for the latest call, and not after an unmount.
      loadFile(file, {
        onSuccess(uri) {
          player.replace({ uri });
          player.play();
          setCurrentFileId(file.id);
        },
      });
    }
    return { player, currentFileId, loadingFileId, playFile };
  }, [player, currentFileId, loadingFileId, loadFile]);

  return <AudioPlaybackContext value={playback}>{children}</AudioPlaybackContext>;
}

export function useAudioPlayback(): AudioPlayback {
  const playback = useContext(AudioPlaybackContext);
  if (playback === null) {
    throw new Error('useAudioPlayback requires an AudioPlaybackProvider ancestor');
  }
  return playback;
}
