/** The requests that the fake API received for one path. */
export function listRequests(api, path) {
  return api.requests.filter((request) =>
    typeof path === "string" ? request.path === path : path.test(request.path),
  );
}
