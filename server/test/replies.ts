import type { HeldCall } from '../dev/fakes/model/fake-model.ts';
import type { TestChat } from './chats.ts';
import type { TestServer } from './test-server.ts';

/** Posts a customer message and resolves while the model is still working on its reply. */
export async function startDraft(
  server: TestServer,
  chat: TestChat,
  text = 'Are you open today?',
): Promise<HeldCall> {
  const modelCall = server.fakes.model.holdNextCall();
  await chat.postCustomerMessage(text);
  await modelCall.started;
  return modelCall;
}
