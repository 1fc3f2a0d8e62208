import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { IconButton, Text } from '../ui';

/** The controls must fit in a bubble of a 320-point window, also at the largest font scale. */
const TRACK_WIDTH = 112;
const SEEK_STEP_SECONDS = 5;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AudioControlsProps {
  /** True on a staff bubble. */
  isInverse: boolean;
  isPlaying: boolean;
  isLoading?: boolean;
  positionSeconds: number;
  durationSeconds: number;
  onToggle: () => void;
  onSeek: (positionSeconds: number) => void;
}

function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function AudioControls({
  isInverse,
  isPlaying,
  isLoading,
  positionSeconds,
  durationSeconds,
  onToggle,
  onSeek,
}: AudioControlsProps): ReactElement {
  const { t } = useTranslation('thread');
  const progress = durationSeconds > 0 ? Math.min(1, positionSeconds / durationSeconds) : 0;
  const barClassName = mergeClassNames(
    'absolute h-1 rounded-full',
    isInverse ? 'bg-onInverse' : 'bg-text',
  );

  function seekTo(seconds: number): void {
    onSeek(Math.min(durationSeconds, Math.max(0, seconds)));
  }

  return (
    <View className="flex-row items-center gap-1.5 py-1 pl-1 pr-3.5">
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={18}
        variant={isInverse ? 'surface' : 'inverse'}
        accessibilityLabel={t(isPlaying ? 'file.pause' : 'file.play')}
        isLoading={isLoading}
        onPress={onToggle}
      />
      <View
        accessible
        role="slider"
        aria-label={t('file.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSeconds)}
        aria-valuenow={Math.round(positionSeconds)}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(
            positionSeconds +
              (nativeEvent.actionName === 'increment' ? SEEK_STEP_SECONDS : -SEEK_STEP_SECONDS),
          )
        }
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          seekTo((nativeEvent.locationX / TRACK_WIDTH) * durationSeconds)
        }
        className="h-11 justify-center"
        style={{ width: TRACK_WIDTH }}
      >
        <View className={mergeClassNames(barClassName, 'w-full opacity-20')} />
        <View className={barClassName} style={{ width: progress * TRACK_WIDTH }} />
      </View>
      <Text
        variant="caption"
        tone={isInverse ? 'onInverse' : 'muted'}
        className="min-w-8 text-right"
      >
        {formatPlaybackTime(positionSeconds > 0 ? positionSeconds : durationSeconds)}
      </Text>
    </View>
  );
}
