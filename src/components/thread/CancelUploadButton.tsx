import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Icon, Touchable } from '../ui';

const RING_SIZE = 30;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 13, strokeWidth: 2.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CancelUploadButtonProps {
  /** From 0 to 1. */
  progress: number;
  onPress: () => void;
}

/** A cross inside a ring that fills as the upload proceeds. */
export function CancelUploadButton({ progress, onPress }: CancelUploadButtonProps): ReactElement {
  const { t } = useTranslation('thread');
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t('file.cancelUpload')}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <View className="absolute -rotate-90">
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - progress)}
          />
        </Svg>
      </View>
      <Icon name="close" size={16} />
    </Touchable>
  );
}
