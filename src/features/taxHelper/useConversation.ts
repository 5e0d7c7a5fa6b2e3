import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { describeError } from '../../domain/errors/userFacingError';
import type { Exchange } from '../../domain/taxHelper/buildMessages';
import { askQuestion } from '../../workflows/taxHelper/askQuestion';
import { useServices } from '../shell/servicesContext';

export type Conversation = {
  /** Oldest first. While `isAnswering`, the last one is still growing. */
  exchanges: Exchange[];
  inputText: string;
  isAnswering: boolean;
  errorMessage: string | null;
  setInputText(text: string): void;
  sendQuestion(question: string): void;
  stopAnswer(): void;
  clearExchanges(): void;
};

/** The state of one chat. It is never stored. */
export function useConversation(): Conversation {
  const services = useServices();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [inputText, setInputText] = useState('');
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (request: { question: string; history: Exchange[]; signal: AbortSignal }) =>
      askQuestion(services, { ...request, onProgress: (exchange) => setExchanges([...request.history, exchange]) }),
    onSuccess: ({ answer }, { signal }) => signal.aborted || AccessibilityInfo.announceForAccessibility(answer),
    onError(_error, { question, history }) {
      setExchanges(history);
      setInputText((typedText) => `${question} ${typedText}`.trim());
    },
    onSettled: () => void (activeController.current = null),
    meta: { errorTitle: null },
  });

  return {
    exchanges,
    inputText,
    isAnswering: isPending,
    errorMessage: error && describeError(error),
    setInputText,
    sendQuestion(question) {
      if (question.trim() === '' || activeController.current !== null) return;
      activeController.current = new AbortController();
      if (question === inputText) setInputText('');
      Keyboard.dismiss();
      mutate({ question: question.trim(), history: exchanges, signal: activeController.current.signal });
    },
    stopAnswer: () => activeController.current?.abort(),
    clearExchanges() {
      setExchanges([]);
      reset();
    },
  };
}
