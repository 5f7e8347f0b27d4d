import { act, waitFor } from "@testing-library/react-native";

/** The requests that the fake API received for one path. */
export function listRequests(api, path) {
  return api.requests.filter((request) =>
    typeof path === "string" ? request.path === path : path.test(request.path),
  );
}

/**
 * Waits until the app has received and rendered the outcome of every request. The
 * fake API records a status earlier, when the response is still in transit.
 */
export async function waitForResponses(link) {
  await waitFor(() => expect(link.pendingRequestCount).toBe(0));
  // React Query notifies its observers from a timer.
  await act(async () => jest.advanceTimersByTime(1));
}
