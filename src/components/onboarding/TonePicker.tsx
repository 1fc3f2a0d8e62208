import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssistantTone } from '../../api/generated';
import { zAssistantTone } from '../../api/generated/zod.gen';
import { Bubble, OptionCard, Section, type IconName } from '../ui';

const TONE_ICONS: Record<AssistantTone, IconName> = {
  friendly: 'happy-outline',
  formal: 'briefcase-outline',
  concise: 'flash-outline',
};

interface TonePickerProps {
  value: AssistantTone;
  onChange: (tone: AssistantTone) => void;
  disabled?: boolean;
}

/** The three tones, with a sample reply in the selected one. */
export function TonePicker({ value, onChange, disabled }: TonePickerProps): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <View className="gap-5">
      <View role="radiogroup" aria-label={t('tone.title')} className="gap-3">
        {zAssistantTone.options.map((tone) => (
          <OptionCard
            key={tone}
            icon={TONE_ICONS[tone]}
            title={t(`tone.${tone}.name`)}
            subtitle={t(`tone.${tone}.description`)}
            isSelected={tone === value}
            disabled={disabled}
            onPress={() => onChange(tone)}
          />
        ))}
      </View>
      <Section label={t('tone.preview')}>
        <Bubble sender="customer" text={t('tone.sampleQuestion')} />
        <Bubble sender="ai" text={t(`tone.${value}.sampleReply`)} aria-live="polite" />
      </Section>
    </View>
  );
}
