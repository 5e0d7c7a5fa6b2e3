import { type EventSubscription, Platform, type TurboModule, TurboModuleRegistry } from 'react-native';
import type { ChatMessage } from '../domain/taxHelper/chatMessage';
import type { LanguageModel, ReplyRequest } from '../services/languageModel';

type StreamEmitter<Payload> = (listener: (event: Payload & { streamId: string }) => void) => EventSubscription;

/** The part of `Spec` in @react-native-ai/apple/src/NativeAppleLLM.ts that the app calls. */
type NativeAppleLlm = TurboModule & {
  isAvailable(): boolean;
  generateStream(messages: ChatMessage[], options: { maxTokens: number }): string;
  cancelStream(streamId: string): void;
  onStreamUpdate: StreamEmitter<{ content: string }>;
  onStreamComplete: StreamEmitter<object>;
  onStreamError: StreamEmitter<{ error: string }>;
};

const MIN_IOS_VERSION = 26;

// The package's index would bundle the AI SDK with its HTTP client, so the native module is called directly.
function getNativeModule(): NativeAppleLlm {
  return TurboModuleRegistry.getEnforcing<NativeAppleLlm>('NativeAppleLLM');
}

async function streamReply({ messages, maxTokens, signal, onText }: ReplyRequest): Promise<void> {
  if (signal.aborted) return;
  const nativeModule = getNativeModule();
  const subscriptions: Pick<EventSubscription, 'remove'>[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      // Native events reach JavaScript in a later task, so `streamId` is assigned before a listener reads it.
      subscriptions.push(
        nativeModule.onStreamUpdate((event) => event.streamId === streamId && onText(event.content)),
        nativeModule.onStreamComplete((event) => event.streamId === streamId && resolve()),
        nativeModule.onStreamError((event) => event.streamId === streamId && reject(new Error(event.error))),
      );
      const streamId = nativeModule.generateStream(messages, { maxTokens });

      // A cancelled stream sends no completion event.
      function cancelStream(): void {
        nativeModule.cancelStream(streamId);
        resolve();
      }
      signal.addEventListener('abort', cancelStream);
      subscriptions.push({ remove: () => signal.removeEventListener('abort', cancelStream) });
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

export const languageModel: LanguageModel = {
  getAvailability() {
    if (parseInt(String(Platform.Version), 10) < MIN_IOS_VERSION) return 'unsupportedOs';
    return getNativeModule().isAvailable() ? 'available' : 'unavailable';
  },
  streamReply,
};
