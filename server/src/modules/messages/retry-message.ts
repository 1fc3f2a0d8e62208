import type { Dependencies } from '../../dependencies.ts';
import { requeueMessage } from '../delivery/queue-message.ts';
import { restartDownload } from '../files/download-media.ts';
import { getBusinessMessage } from './find-message.ts';
import { requireMessageView } from './message-view.ts';
import type { MessageView } from './schemas.ts';

/** Repeats a message's failed send or failed download. Any other message is returned unchanged. */
export async function retryMessage(
  dependencies: Dependencies,
  businessId: string,
  messageId: string,
): Promise<MessageView> {
  const message = await getBusinessMessage(dependencies.database, businessId, messageId);
  if (message.mediaStatus === 'failed') {
    await restartDownload(dependencies, message);
  } else {
    await requeueMessage(dependencies, message);
  }
  return requireMessageView(dependencies, messageId);
}
