import { subscribeToRecovery } from "../runtime/device-status-store";
import type { Runtime } from "../runtime/runtime";

async function registerCurrentToken(runtime: Runtime): Promise<void> {
  const { pushGateway } = runtime.dependencies;
  const { record, session } = runtime.push;

  const token = await pushGateway.getToken();
  session.setState({ isTransportMissing: token === null });
  const { breakingPush, registeredToken, sentTokens } = record.getState();
  if (token === null || token === registeredToken || !breakingPush) return;

  // Recorded first, so that a token whose response is lost can be unregistered.
  record.setState({
    sentTokens: [...new Set([...sentTokens, token])],
    registeredToken: undefined,
  });
  await pushGateway.registerToken(token, runtime.signal);
  record.setState({ registeredToken: token });
}

async function unregisterOtherTokens(runtime: Runtime): Promise<void> {
  const { pushGateway } = runtime.dependencies;
  const { record } = runtime.push;
  const { registeredToken, sentTokens } = record.getState();
  const staleTokens = sentTokens.filter((token) => token !== registeredToken);
  if (staleTokens.length === 0) return;

  for (const token of staleTokens) {
    await pushGateway.unregisterToken(token, runtime.signal);
  }
  if (!registeredToken) await pushGateway.deleteToken();
  record.setState({ sentTokens: registeredToken ? [registeredToken] : [] });
}

async function synchronizeTokens(runtime: Runtime): Promise<void> {
  const { record, session } = runtime.push;
  if (runtime.signal.aborted || !runtime.deviceStatus.getState().isOnline)
    return;

  const shouldReceivePushes =
    record.getState().breakingPush &&
    session.getState().permission === "granted";
  if (shouldReceivePushes) await registerCurrentToken(runtime);
  else if (record.getState().registeredToken)
    record.setState({ registeredToken: undefined });
  await unregisterOtherTokens(runtime);
}

/**
 * Reads the system's permission, then makes the server hold this phone's
 * current token if the reader can receive pushes, and no token otherwise.
 * A failure is logged, and the next call continues from the stored record.
 */
export async function synchronizePush(runtime: Runtime): Promise<void> {
  const { logger, pushGateway } = runtime.dependencies;
  const { enqueue, session } = runtime.push;
  try {
    session.setState({ permission: await pushGateway.getPermission() });
    await enqueue(() => synchronizeTokens(runtime));
  } catch (error) {
    if (runtime.signal.aborted) return;
    logger.logError("push_synchronization_failed", { reason: String(error) });
  }
}

/**
 * Synchronizes now, on resume, on reconnection and on a new token. Returns a
 * function that stops.
 */
export function startPushSynchronization(runtime: Runtime): () => void {
  const synchronize = (): void => void synchronizePush(runtime);
  synchronize();
  const unsubscribeFromRecovery = subscribeToRecovery(
    runtime.deviceStatus,
    synchronize,
  );
  const unsubscribeFromTokens =
    runtime.dependencies.pushGateway.onTokenChange(synchronize);
  return () => {
    unsubscribeFromRecovery();
    unsubscribeFromTokens();
  };
}

/** Shows the system's prompt if needed, and resolves to whether it was granted. */
export async function enablePush(runtime: Runtime): Promise<boolean> {
  const { record, session } = runtime.push;
  const permission = await runtime.dependencies.pushGateway.requestPermission();
  session.setState({ permission });
  record.setState({ breakingPush: true, hasEverEnabledPush: true });
  void synchronizePush(runtime);
  return permission === "granted";
}

export function disablePush(runtime: Runtime): void {
  runtime.push.record.setState({ breakingPush: false });
  void synchronizePush(runtime);
}
