import type { SliceRegistration } from '../../lib/store';
import { chatSlice, persistedChatSchema } from './chatSlice';

export { ConversationScreen } from './ConversationScreen';
export { SendTeeTimeScreen } from './SendTeeTimeScreen';

export const chatSlices: SliceRegistration[] = [
  { slice: chatSlice, persistedSchema: persistedChatSchema },
];
