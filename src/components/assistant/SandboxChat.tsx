import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { zSandboxRequest } from '../../api/generated/zod.gen';
import type { Sandbox } from '../../hooks/assistant/useSandbox';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Bubble, Composer, Notice, Spinner, Text } from '../ui';
import { SandboxExchangeView } from './SandboxExchangeView';
import { SandboxIntro } from './SandboxIntro';

const MAX_QUESTION_LENGTH =
  zSandboxRequest.shape.messages.element.shape.body.maxLength ?? undefined;

interface PendingExchangeProps {
  question: string;
  error: Error | null;
  onRetry: () => void;
}

function PendingExchange({ question, error, onRetry }: PendingExchangeProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  return (
    <>
      <Bubble sender="customer" text={question} />
      {error ? (
        <Notice
          isAnnounced
          variant="danger"
          icon="alert-circle"
          title={getErrorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      ) : (
        <Bubble sender="ai" className="flex-row items-center gap-2">
          <Spinner tone="accent" />
          <Text variant="secondary" tone="accent">
            {t('test.writing')}
          </Text>
        </Bubble>
      )}
    </>
  );
}

function SandboxConversation({
  exchanges,
  pendingQuestion,
  error,
  sendQuestion,
}: Sandbox): ReactElement {
  const { t } = useTranslation('assistant');
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={scrollToEnd}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end gap-3 px-4 py-3"
    >
      <Text variant="caption" tone="muted" className="text-center">
        {t('test.disclaimer')}
      </Text>
      {exchanges.map((exchange, index) => (
        <View
          key={index}
          onLayout={index === exchanges.length - 1 ? scrollToEnd : undefined}
          className="gap-3"
        >
          <SandboxExchangeView {...exchange} />
        </View>
      ))}
      {pendingQuestion !== undefined && (
        <View onLayout={scrollToEnd} className="gap-3">
          <PendingExchange
            question={pendingQuestion}
            error={error}
            onRetry={() => sendQuestion(pendingQuestion)}
          />
        </View>
      )}
    </ScrollView>
  );
}

export function SandboxChat({ sandbox }: { sandbox: Sandbox }): ReactElement {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const { inputText, setInputText } = sandbox;
  const question = inputText.trim();

  function sendText(): void {
    sandbox.sendQuestion(question);
    setInputText('');
  }

  return (
    <>
      {sandbox.hasStarted ? (
        <SandboxConversation {...sandbox} />
      ) : (
        <SandboxIntro onSelectQuestion={sandbox.sendQuestion} />
      )}
      <Composer
        value={inputText}
        onChangeText={setInputText}
        maxLength={MAX_QUESTION_LENGTH}
        placeholder={t('test.placeholder')}
        canSend={isOnline && !sandbox.isReplying && question !== ''}
        onSend={sendText}
        className="mx-4 mb-3 mt-1"
      />
    </>
  );
}
