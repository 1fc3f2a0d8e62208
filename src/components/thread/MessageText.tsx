import { getLocales } from 'expo-localization';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkActions } from '../../hooks/useLinkActions';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { splitTextAtLinks } from '../../utils/textLinks';
import { getBubbleTone, Text, type BubbleSender } from '../ui';

interface MessageTextProps {
  text: string;
  sender: BubbleSender;
  onLongPress: () => void;
  className?: string;
}

export function MessageText({
  text,
  sender,
  onLongPress,
  className,
}: MessageTextProps): ReactElement | null {
  const { t } = useTranslation('thread');
  const { openLink } = useLinkActions();
  const segments = useMemo(() => splitTextAtLinks(text, getLocales()[0].regionCode), [text]);
  if (text === '') return null;

  return (
    <Text
      variant="bubble"
      tone={getBubbleTone(sender)}
      accessibilityHint={t(`sender.${sender}`)}
      accessibilityActions={[{ name: 'showMenu', label: t('message.options') }]}
      onAccessibilityAction={onLongPress}
      className={mergeClassNames('px-3.5 py-2.5', className)}
    >
      {segments.map(({ text: segmentText, url }, index) =>
        url === undefined ? (
          segmentText
        ) : (
          <Text
            key={index}
            variant="inherit"
            weight="normal"
            role="link"
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
            className="underline"
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}
