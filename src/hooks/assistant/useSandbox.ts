import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { createSandboxReply, type SandboxReply, type SandboxRequest } from '../../api/generated';

const MAX_REQUEST_MESSAGE_COUNT = 20;

export interface SandboxExchange {
  question: string;
  reply: SandboxReply;
}

export interface Sandbox {
  exchanges: SandboxExchange[];
  /** The question that is awaiting its reply, or whose request failed. */
  pendingQuestion: string | undefined;
  inputText: string;
  hasStarted: boolean;
  isReplying: boolean;
  error: Error | null;
  setInputText: (text: string) => void;
  sendQuestion: (question: string) => void;
  resetConversation: () => void;
}

function buildRequest(exchanges: SandboxExchange[], question: string): SandboxRequest {
  const messages = exchanges.flatMap((exchange): SandboxRequest['messages'] => [
    { sender: 'customer', body: exchange.question },
    { sender: exchange.reply.handoffReason === null ? 'ai' : 'system', body: exchange.reply.text },
  ]);
  messages.push({ sender: 'customer', body: question });
  return {
    messages: messages.slice(-MAX_REQUEST_MESSAGE_COUNT),
    state: exchanges.at(-1)?.reply.state,
  };
}

/** Holds the Test conversation, of which the server stores nothing. */
export function useSandbox(): Sandbox {
  const [exchanges, setExchanges] = useState<SandboxExchange[]>([]);
  const [inputText, setInputText] = useState('');
  const mutation = useMutation({
    mutationFn: async (question: string) =>
      (await createSandboxReply({ body: buildRequest(exchanges, question) })).data,
  });

  function sendQuestion(question: string): void {
    mutation.mutate(question, {
      onSuccess: (reply) => setExchanges([...exchanges, { question, reply }]),
    });
  }

  function resetConversation(): void {
    mutation.reset();
    setExchanges([]);
  }

  return {
    exchanges,
    pendingQuestion: mutation.isSuccess ? undefined : mutation.variables,
    inputText,
    hasStarted: !mutation.isIdle,
    isReplying: mutation.isPending,
    error: mutation.error,
    setInputText,
    sendQuestion,
    resetConversation,
  };
}
