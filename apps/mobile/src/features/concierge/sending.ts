import type { ChatAddress, ChatFailure, ChatReply, ChatSend, ThreadMessage } from '@haabaan/core/concierge';
import { useEffect, useEffectEvent, useState } from 'react';
import { looseUuid } from '@/api/random-id';
import { useQuota } from '@/features/quota';
import { currentLanguage } from '@/i18n';
import { currentSocket, useSocketConnect, useSocketEvent } from '@/socket';
import { storedDraft, storeDraft, type Draft } from './drafts';

/** Longer than the server waits for a model. */
const PATIENCE_MS = 20_000;

export interface Sending {
  text: string;
  edit: (text: string) => void;
  /** Sends the draft, or a suggested question in its place. */
  send: (suggestion?: string) => void;
  /** The question that has no reply yet. */
  waiting: string | undefined;
  typing: boolean;
  failed: boolean;
}

export function useSending(threadId: string, messages: ThreadMessage[], onMissing: () => void): Sending {
  const { record } = useQuota('chat');
  const [draft, setDraft] = useState(() => storedDraft(threadId));
  const [outgoing, setOutgoing] = useState<Required<Draft>>();
  const [typing, setTyping] = useState(false);
  const [failed, setFailed] = useState(false);

  // The transcript is the proof of delivery, whether the reply came as an event or with a later read.
  const isAnswered = ({ sendId }: Draft): boolean => !!sendId && messages.some((message) => message.sendId === sendId);
  if (outgoing && isAnswered(outgoing)) setOutgoing(undefined);
  if (isAnswered(draft)) {
    setDraft({ text: '' });
    setFailed(false);
  }
  useEffect(() => storeDraft(threadId, outgoing ?? draft), [threadId, outgoing, draft]);

  function emit(question: Required<Draft>): void {
    const socket = currentSocket();
    if (socket?.connected)
      socket.emit('chat:send', { threadId, ...question, language: currentLanguage() } satisfies ChatSend);
  }
  function takeBack(): void {
    if (!outgoing) return;
    setDraft(draft.text ? { text: `${outgoing.text}\n${draft.text}` } : outgoing);
    setOutgoing(undefined);
    setFailed(true);
  }
  const giveUp = useEffectEvent(takeBack);
  useEffect(() => {
    if (!outgoing) return;
    const timer = setTimeout(() => giveUp(), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [outgoing]);

  const isOurs = ({ sendId }: Partial<ChatAddress>): boolean => !!outgoing && sendId === outgoing.sendId;
  useSocketConnect(() => outgoing && emit(outgoing));
  useSocketEvent('disconnect', takeBack);
  useSocketEvent<ChatAddress>('chat:typing', (address) => isOurs(address) && setTyping(true));
  useSocketEvent<ChatReply>('chat:reply', ({ quota }) => record(quota));
  useSocketEvent<ChatFailure>('chat:error', (failure) => {
    if (failure.quota) record(failure.quota);
    if (!isOurs(failure)) return;
    takeBack();
    if (failure.code === 'not_found') onMissing();
  });

  return {
    text: draft.text,
    edit(text) {
      setDraft({ text });
      setFailed(false);
    },
    send(suggestion) {
      const text = (suggestion ?? draft.text).trim();
      if (!text || outgoing) return;
      const question = { text, sendId: (!suggestion && draft.sendId) || looseUuid() };
      if (!suggestion) setDraft({ text: '' });
      setOutgoing(question);
      setTyping(false);
      setFailed(false);
      emit(question);
    },
    waiting: outgoing?.text,
    typing: typing && !!outgoing,
    failed,
  };
}
