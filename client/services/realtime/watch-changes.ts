import { openEventSocket, type EventSocketConfig } from './event-socket';
import { allTags, tagsByEventType, type Tag } from './event-tags';

export const batchWindowMs = 250;
export const pollIntervalMs = 60_000;

/**
 * Calls `invalidateTags` once per burst of events, and with every tag when the socket goes down
 * and then each `pollIntervalMs` until it is back. Returns the function that stops watching.
 */
export function watchChanges(
  config: EventSocketConfig,
  invalidateTags: (tags: Tag[]) => void,
): () => void {
  const staleTags = new Set<Tag>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function flushTags(): void {
    invalidateTags([...staleTags]);
    staleTags.clear();
    batchTimer = undefined;
  }

  function enqueueTags(tags: readonly Tag[]): void {
    tags.forEach((tag) => staleTags.add(tag));
    batchTimer ??= setTimeout(flushTags, batchWindowMs);
  }

  function startPolling(): void {
    if (pollTimer !== undefined) return;
    enqueueTags(allTags);
    pollTimer = setInterval(() => enqueueTags(allTags), pollIntervalMs);
  }

  function stopPolling(): void {
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  const closeSocket = openEventSocket(config, {
    onDisconnect: startPolling,
    onEvent: ({ type }) => {
      stopPolling();
      // A newer server can send a type that this version of the app does not know.
      enqueueTags(tagsByEventType[type] ?? allTags);
    },
  });

  return () => {
    closeSocket();
    stopPolling();
    clearTimeout(batchTimer);
  };
}
